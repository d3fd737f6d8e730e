import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../context/RuntimeContext.js';
import { useSession } from '../context/SessionContext.js';
import { useApiMutation } from './queryHooks.js';
import { sendUpload } from './upload.js';

function toJpegDataUri(arrayBuffer) {
  const binary = Array.from(new Uint8Array(arrayBuffer), (byte) => String.fromCharCode(byte));
  return `data:image/jpeg;base64,${btoa(binary.join(''))}`;
}

/** Returns a data URI, which keeps the document out of the native image cache after sign-out. */
export function useDocumentThumbnail(document) {
  const { api } = useSession();
  const request = { params: { size: 'thumbnail' }, responseType: 'arraybuffer' };
  const { data } = useQuery({
    queryKey: ['thumbnail', document?.id],
    queryFn: async () => toJpegDataUri(await api.get(document.fileUrl, request)),
    enabled: Boolean(document?.contentType.startsWith('image/')),
    staleTime: Infinity,
    meta: { isStatic: true },
  });
  return data;
}

export function useDocumentUpload(type) {
  const { files } = usePlatform();
  return useApiMutation((api, { file, onProgress }) =>
    sendUpload(api, files, {
      method: 'put',
      url: `/me/documents/${type}`,
      fileFields: { file },
      onProgress,
    }),
  );
}
