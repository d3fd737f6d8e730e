import { useApiMutation, usePagedApiQuery } from './queryHooks.js';

export function useInboxPages() {
  return usePagedApiQuery('/notifications');
}

/** Takes the ids to mark as read, or undefined for all. */
export function useMarkNotificationsRead() {
  return useApiMutation((api, ids) => api.post('/notifications/read', { ids }));
}
