import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useRuntime } from '../context/RuntimeContext.js';
import { useCodeDelivery } from '../hooks/useCodeDelivery.js';
import { sendUpload } from './upload.js';

/** Calls `requestSession(runtime, input, isRetry)`. `isRetry` follows an attempt with no response. */
function useSignInMutation(requestSession) {
  const runtime = useRuntime();
  const isRetryRef = useRef(false);
  return useMutation({
    mutationFn: async (input) =>
      runtime.signIn(await requestSession(runtime, input, isRetryRef.current)),
    onError(error) {
      if (error.code === 'no_connection') isRetryRef.current = true;
    },
  });
}

/** A reset whose response was lost has used up its code, but the new password then signs in. */
async function resetPassword({ publicApi }, { code, ...credentials }, isRetry) {
  try {
    return await publicApi.post('/password-resets', { ...credentials, code });
  } catch (error) {
    if (!isRetry || error.code !== 'wrong_code') throw error;
    return publicApi.post('/sessions', credentials).catch((signInError) => {
      throw signInError.isTransient ? signInError : error;
    });
  }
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
  return useSignInMutation(resetPassword);
}

export function useRegistration() {
  return useSignInMutation(({ publicApi, platform }, { profile, documents, onProgress }, isRetry) =>
    sendUpload(publicApi, platform.files, {
      method: 'post',
      url: '/drivers',
      jsonFields: { profile: { ...profile, isRetry } },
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
