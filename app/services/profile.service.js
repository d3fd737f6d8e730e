import { usePlatform } from '../context/RuntimeContext.js';
import { useDriverMutation } from './queryHooks.js';
import { sendUpload } from './upload.js';

export function usePreferencesUpdate() {
  return useDriverMutation((api, preferences) => api.patch('/me', preferences));
}

export function useDetailsUpdate() {
  return useDriverMutation((api, details) => api.put('/me/details', details));
}

export function usePasswordChange() {
  return useDriverMutation((api, passwords) => api.put('/me/password', passwords));
}

export function useVehicleChange() {
  const { files } = usePlatform();
  return useDriverMutation((api, { vehicle, registration, onProgress }) =>
    sendUpload(api, files, {
      method: 'put',
      url: '/me/vehicle',
      jsonFields: { vehicle },
      fileFields: { registration },
      onProgress,
    }),
  );
}

export function useResubmission() {
  return useDriverMutation((api) => api.post('/me/application'));
}

export function useConfirmationCodeRequest() {
  return useDriverMutation((api, channel) => api.post(`/me/contacts/${channel}/codes`));
}

export function useContactConfirmation(channel) {
  return useDriverMutation((api, { code }) =>
    api.post(`/me/contacts/${channel}/confirmation`, { code }),
  );
}
