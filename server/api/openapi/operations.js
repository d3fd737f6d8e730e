import { STATUS_CODES } from 'node:http';
import { CITY_DEPENDENT_BODIES } from './components.js';
import { toJsonSchema } from './jsonSchemas.js';

const DRIVER_ACCESS = { tags: ['Driver'], security: [{ driverToken: [] }] };
const OPERATION_FIELDS_BY_ACCESS = {
  public: { tags: ['Public'], security: [] },
  token: DRIVER_ACCESS,
  account: DRIVER_ACCESS,
  driver: DRIVER_ACCESS,
  dispatch: { tags: ['Dispatch'], security: [{ dispatchKey: [] }] },
  accountOrDispatch: {
    tags: ['Driver', 'Dispatch'],
    security: [{ driverToken: [] }, { dispatchKey: [] }],
  },
};
const FILE_JSON_SCHEMA = { type: 'string', format: 'binary' };

export function describeJsonContent(schema) {
  return { 'application/json': { schema: toJsonSchema(schema) } };
}

function describeParameters(objectSchema, location) {
  if (!objectSchema) return [];
  const { properties, required = [] } = toJsonSchema(objectSchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name) || undefined,
    schema,
  }));
}

function describeMultipartBody({ jsonField, fileFields }, bodySchema) {
  const properties = Object.fromEntries(fileFields.map((name) => [name, FILE_JSON_SCHEMA]));
  if (jsonField) properties[jsonField] = toJsonSchema(bodySchema);
  const schema = { type: 'object', properties, required: Object.keys(properties) };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function describeRequestBody({ method, path, body, multipart }) {
  const bodySchema = CITY_DEPENDENT_BODIES[`${method} ${path}`] ?? body;
  if (multipart) return describeMultipartBody(multipart, bodySchema);
  if (!bodySchema) return undefined;
  return { required: !bodySchema.safeParse({}).success, content: describeJsonContent(bodySchema) };
}

function describeResponses({ status = 200, response, fileTypes }) {
  const content = fileTypes
    ? Object.fromEntries(fileTypes.map((contentType) => [contentType, {}]))
    : describeJsonContent(response);
  return {
    [status]: { description: STATUS_CODES[status], content },
    default: { $ref: '#/components/responses/Refusal' },
  };
}

/** For example, "postTripsByIdCollectCash" for POST /trips/:id/collect-cash. */
function getOperationId({ method, path }) {
  const words = `${method}${path.replaceAll(':', 'by-')}`;
  return words.replace(/[/-](\w)/g, (match, letter) => letter.toUpperCase());
}

export function describeOperation(route) {
  const parameters = [
    ...describeParameters(route.headers, 'header'),
    ...describeParameters(route.params, 'path'),
    ...describeParameters(route.query, 'query'),
  ];
  return {
    operationId: getOperationId(route),
    summary: route.summary,
    ...OPERATION_FIELDS_BY_ACCESS[route.access],
    parameters: parameters.length > 0 ? parameters : undefined,
    requestBody: describeRequestBody(route),
    responses: describeResponses(route),
  };
}
