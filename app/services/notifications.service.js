import { useApiMutation, usePagedApiQuery } from './queryHooks.js';

/** `group` is 'updates' or 'offers'. */
export function useInboxPages(group) {
  return usePagedApiQuery('/notifications', { group });
}

/** Takes the ids to mark as read, or undefined for all. */
export function useMarkNotificationsRead() {
  return useApiMutation((api, ids) => api.post('/notifications/read', { ids }));
}
