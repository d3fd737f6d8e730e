import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getPrivateDirectory } from './files.js';

export const sharing = {
  async shareCsvFile(fileName, bytes) {
    const file = new File(getPrivateDirectory(), fileName);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
