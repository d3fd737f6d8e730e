import { t } from '@flagfall/rules/i18n/translate.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { pickFile } from './filePicker.js';
import { shrinkImage } from './imageShrinker.js';

/** The directory of a driver's files. The system may empty the cache directory, but not this. */
export function getPrivateDirectory() {
  const directory = new Directory(Paths.document, 'private');
  directory.create({ idempotent: true });
  return directory;
}

export const files = {
  pickFile,
  getFileSize: async (uri) => new File(uri).size,
  readBytes: (uri) => new File(uri).bytes(),

  /** Also deletes the temporary original, which would stay in the cache after sign-out. */
  shrinkImage: (uri) => shrinkImage(uri).finally(() => new File(uri).delete()),

  /** Moves a temporary file to where it survives a restart, and returns its new URI. */
  async keepFile(uri) {
    const source = new File(uri);
    const destination = new File(getPrivateDirectory(), randomUUID() + source.extension);
    await source.move(destination);
    return destination.uri;
  },

  deleteKeptFiles: async () => getPrivateDirectory().delete(),

  async toUploadPart({ uri, name, mimeType }) {
    // An iOS update changes the app's paths, and XHR reports a missing file as a network error.
    if (!new File(uri).exists) {
      const message = t('alerts.storage.missingFile', { name });
      throw new Refusal('invalid_file', { message });
    }
    return { uri, name, type: mimeType };
  },
};
