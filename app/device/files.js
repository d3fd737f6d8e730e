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
  shrinkImage,
  getFileSize: async (uri) => new File(uri).size,

  /** Moves a temporary file to where it survives a restart, and returns its new URI. */
  async keepFile(uri) {
    const source = new File(uri);
    const destination = new File(getPrivateDirectory(), randomUUID() + source.extension);
    await source.move(destination);
    return destination.uri;
  },

  deleteKeptFiles: async () => getPrivateDirectory().delete(),
  toUploadPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }),
};
