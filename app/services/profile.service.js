import { usePlatform } from '../context/RuntimeContext.js';
import { useApiMutation } from './queryHooks.js';
import { sendUpload } from './upload.js';

export function usePreferencesUpdate() {
  return useApiMutation((api, preferences) => api.patch('/me', preferences));
}

export function useDetailsUpdate() {
  return useApiMutation((api, details) => api.put('/me/details', details));
}

export function usePasswordChange() {
  return useApiMutation((api, passwords) => api.put('/me/password', passwords));
}

export function useVehicleChange() {
  const { files } = usePlatform();
  return useApiMutation((api, { vehicle, registration, onProgress }) =>
    sendUpload(api, files, {
      method: 'put',
      url: '/me/vehicle',
      jsonFields: { vehicle },
      fileFields: { registration },
      onProgress,
    }),
  );
}

export function useConfirmationCodeRequest() {
  return useApiMutation((api, channel) => api.post(`/me/contacts/${channel}/codes`));
}

export function useContactConfirmation(channel) {
  return useApiMutation((api, { code }) =>
    api.post(`/me/contacts/${channel}/confirmation`, { code }),
  );
}
