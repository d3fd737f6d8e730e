import { getDocumentAsync } from 'expo-document-picker';

/** Resolves to the {uri, name, mimeType} of a temporary copy, or to null if the driver cancels. */
export async function pickFile(mimeTypes) {
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    base64: false,
    copyToCacheDirectory: true,
  });
  return assets?.[0] ?? null;
}
