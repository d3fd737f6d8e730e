import { fileURLToPath } from 'node:url';
import { routes } from '../routes.js';
import { refusalSchema } from './components.js';
import { convertNamedSchemas } from './jsonSchemas.js';
import { describeJsonContent, describeOperation } from './operations.js';
import { webhooks } from './webhookSchemas.js';

export const OPENAPI_FILE_PATH = fileURLToPath(
  new URL('../../../docs/openapi.json', import.meta.url),
);

const WEBHOOK_HEADERS = {
  'webhook-id': 'The event’s id, which is the same on every retry',
  'webhook-timestamp': 'When this attempt was sent, in seconds since 1970',
  'webhook-signature': 'A Standard Webhooks v1 signature, keyed by DISPATCH_WEBHOOK_SECRET',
};

function describePaths() {
  const paths = {};
  for (const route of routes) {
    const pathTemplate = route.path.replace(/:(\w+)/g, '{$1}');
    paths[pathTemplate] = { ...paths[pathTemplate], [route.method]: describeOperation(route) };
  }
  const sortedTemplates = Object.keys(paths).sort();
  return Object.fromEntries(sortedTemplates.map((template) => [template, paths[template]]));
}

function describeWebhook({ type, summary, schema }) {
  const post = {
    summary,
    parameters: Object.keys(WEBHOOK_HEADERS).map((name) => ({
      $ref: `#/components/parameters/${name}`,
    })),
    requestBody: { required: true, content: describeJsonContent(schema) },
    responses: { '2XX': { description: 'Received. After any other answer the server retries.' } },
  };
  return [type, { post }];
}

function describeWebhookHeader([name, description]) {
  return [name, { name, in: 'header', required: true, description, schema: { type: 'string' } }];
}

export function createOpenApiDocument() {
  return {
    openapi: '3.1.0',
    info: {
      title: 'Flagfall',
      version: '1',
      description:
        'Written by `npm run openapi` from the server’s schemas. Amounts are integers in minor ' +
        'units. dispatch.md has the conventions and the frames of the WebSocket at /socket.',
    },
    paths: describePaths(),
    webhooks: Object.fromEntries(webhooks.map(describeWebhook)),
    components: {
      securitySchemes: {
        dispatchKey: { type: 'http', scheme: 'bearer', description: 'DISPATCH_API_KEY' },
        driverToken: { type: 'http', scheme: 'bearer', description: 'The token of a session' },
      },
      parameters: Object.fromEntries(Object.entries(WEBHOOK_HEADERS).map(describeWebhookHeader)),
      responses: {
        Refusal: {
          description: 'A refusal (4xx) or a fault (5xx)',
          content: describeJsonContent(refusalSchema),
        },
      },
      schemas: convertNamedSchemas(),
    },
  };
}
