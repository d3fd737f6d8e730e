import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { documentStateSchema } from '../features/documents/schemas.js';
import { callApi, downloadFile, fetchList } from './api.js';
import { createEnumOption, createLimitOption, parseId } from './input.js';
import { createAction, formatRecord, formatTable } from './output.js';

export function toDocumentRow(document) {
  return {
    Document: document.id,
    Type: document.type,
    State: document.state,
    Expires: document.expiresOn,
    Reason: document.rejectReason,
  };
}

function formatDocument({ document }) {
  return formatRecord(toDocumentRow(document));
}

function formatDocuments({ documents }) {
  const rows = documents.map((document) => ({
    Driver: document.driverId,
    ...toDocumentRow(document),
  }));
  return formatTable(rows, 'No documents.');
}

function reviewDocument(documentId, review) {
  return callApi('patch', `/dispatch/documents/${documentId}`, { data: review });
}

async function saveDriverFiles(driverId, directory) {
  const { documents } = await callApi('get', `/dispatch/drivers/${driverId}`);
  // npm runs scripts in the project's root, and sets INIT_CWD to the caller's directory.
  const outputDirectory = path.resolve(process.env.INIT_CWD ?? '', directory);
  await mkdir(outputDirectory, { recursive: true, mode: 0o700 });
  const files = [];
  for (const { id, type, fileUrl, contentType } of documents) {
    const filePath = path.join(outputDirectory, `${type}-${id}.${contentType.split('/')[1]}`);
    const content = await downloadFile(fileUrl);
    await writeFile(filePath, content, { mode: 0o600 });
    files.push(filePath);
  }
  return { files };
}

export function addDocumentCommands(group) {
  group
    .command('list')
    .description('list documents, by default those that await review')
    .addOption(createEnumOption('--state <state>', documentStateSchema).default('submitted'))
    .addOption(createLimitOption())
    .action(
      createAction(
        (options) => fetchList('/dispatch/documents', 'documents', options),
        formatDocuments,
      ),
    );

  group
    .command('save')
    .description('save a driver’s files, readable by you alone')
    .argument('<driver>', 'the driver’s id', parseId)
    .argument('<directory>', 'created if it does not exist')
    .action(createAction(saveDriverFiles, ({ files }) => files.join('\n') || 'No documents.'));

  group
    .command('approve')
    .description('approve a document')
    .argument('<document>', 'the document’s id', parseId)
    .option('--expires-on <date>', 'its last valid day, as YYYY-MM-DD')
    .action(
      createAction(
        (id, { expiresOn }) => reviewDocument(id, { state: 'approved', expiresOn }),
        formatDocument,
      ),
    );

  group
    .command('reject')
    .description('reject a document, so that the driver uploads it again')
    .argument('<document>', 'the document’s id', parseId)
    .requiredOption('--reason <text>', 'shown to the driver')
    .action(
      createAction(
        (id, { reason }) => reviewDocument(id, { state: 'rejected', rejectReason: reason }),
        formatDocument,
      ),
    );
}
