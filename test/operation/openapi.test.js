import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createOpenApiDocument, OPENAPI_FILE_PATH } from '@flagfall/server/api/openapi/document.js';

const generatedDocument = JSON.parse(JSON.stringify(createOpenApiDocument()));

test('docs/openapi.json is current', async () => {
  const storedDocument = JSON.parse(await readFile(OPENAPI_FILE_PATH, 'utf8'));

  assert.deepEqual(storedDocument, generatedDocument, 'Run `npm run openapi`.');
});

test('every request body documents its fields', () => {
  const operations = Object.values(generatedDocument.paths).flatMap(Object.values);
  const hasFields = ({ schema }) => schema.$ref || Object.keys(schema.properties).length > 0;

  const undocumentedIds = operations
    .filter(
      ({ requestBody }) => requestBody && !Object.values(requestBody.content).every(hasFields),
    )
    .map(({ operationId }) => operationId);

  assert.deepEqual(undocumentedIds, []);
});

test('a registration documents the profile that its handler validates', () => {
  const { content } = generatedDocument.paths['/drivers'].post.requestBody;

  const { required } = content['multipart/form-data'].schema.properties.profile;

  assert.deepEqual(required.toSorted(), ['city', 'fullName', 'password', 'phone', 'vehicle']);
});
