import { getDocumentAsync } from 'expo-document-picker';

/** Resolves to {uri, name, mimeType}, or to null if the driver cancels. */
export async function pickFile(mimeTypes) {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  return assets?.[0] ?? null;
}
