import { pickFile } from '@flagfall/app/device/filePicker.js';
import { shrinkImage } from '@flagfall/app/device/imageShrinker.js';
import { createElement } from './systemDialog.js';

async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

export const files = {
  pickFile,
  shrinkImage,
  getFileSize: async (uri) => (await readBlob(uri)).size,
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  toUploadPart: async ({ uri, name, mimeType }) =>
    new File([await readBlob(uri)], name, { type: mimeType }),

  // A data URI holds the file itself, so it is kept and deleted with whatever refers to it.
  async keepFile(uri) {
    const reader = new FileReader();
    reader.readAsDataURL(await readBlob(uri));
    return new Promise((resolve) => (reader.onload = () => resolve(reader.result)));
  },
  deleteKeptFiles: async () => {},
};

export const sharing = {
  async shareCsvFile(fileName, bytes) {
    const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
    createElement('a', { href, download: fileName }).click();
  },
};
