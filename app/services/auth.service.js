import { useMutation, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../context/RuntimeContext.js';
import { useCodeDelivery } from '../hooks/useCodeDelivery.js';
import { sendUpload } from './upload.js';

function useSignInMutation(requestSession) {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: async (input) => runtime.signIn(await requestSession(runtime, input)),
  });
}

export function useCities() {
  const { publicApi } = useRuntime();
  return useQuery({ queryKey: ['/cities'], queryFn: () => publicApi.get('/cities') });
}

export function useSignIn() {
  return useSignInMutation(({ publicApi }, credentials) =>
    publicApi.post('/sessions', credentials),
  );
}

export function useSignInWithNewPassword() {
  return useSignInMutation(({ publicApi }, reset) => publicApi.post('/password-resets', reset));
}

export function useRegistration() {
  return useSignInMutation(({ publicApi, platform }, { profile, documents, onProgress }) =>
    sendUpload(publicApi, platform.files, {
      method: 'post',
      url: '/drivers',
      jsonFields: { profile },
      fileFields: documents,
      onProgress,
    }),
  );
}

export function useCodeRequest() {
  const { publicApi } = useRuntime();
  return useCodeDelivery((identifier) => publicApi.post('/codes', { identifier }));
}

export function useSignOut() {
  return useMutation({ mutationFn: useRuntime().signOut });
}

export function useAccountDeletion() {
  return useMutation({ mutationFn: useRuntime().deleteAccount });
}
