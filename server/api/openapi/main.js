import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { createOpenApiDocument, OPENAPI_FILE_PATH } from './document.js';

const formatOptions = { ...(await resolveConfig(OPENAPI_FILE_PATH)), filepath: OPENAPI_FILE_PATH };
const text = await format(JSON.stringify(createOpenApiDocument()), formatOptions);
await writeFile(OPENAPI_FILE_PATH, text);
console.log(`Wrote ${OPENAPI_FILE_PATH}`);
