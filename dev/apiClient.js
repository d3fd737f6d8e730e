import { createApiClient } from '@flagfall/app/services/apiClient.js';

/** The app's API client with a fixed bearer `token`: a driver's, or the dispatch key. */
export function createTokenClient(apiUrl, token) {
  return createApiClient({ apiUrl, getToken: token && (() => token) });
}
