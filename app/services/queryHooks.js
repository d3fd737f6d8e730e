import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from '../context/SessionContext.js';
import { refetchServerData } from './queryCache.js';

// Screens stay mounted under the navigators, so mounting alone would not refresh them.
function useRefetchOnFocus(path) {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries({ queryKey: [path], type: 'active' }, { cancelRefetch: false });
    }, [queryClient, path]),
  );
}

export function useApiQuery(path, params, options) {
  const { api } = useSession();
  const query = useQuery({
    queryKey: [path, params],
    queryFn: () => api.get(path, { params }),
    ...options,
  });
  useRefetchOnFocus(path);
  return query;
}

export function usePagedApiQuery(path, params) {
  const { api } = useSession();
  const query = useInfiniteQuery({
    queryKey: [path, params],
    queryFn: ({ pageParam }) => api.get(path, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  useRefetchOnFocus(path);
  return query;
}

/** Returns a function that fetches again everything that is on screen. */
export function useServerDataRefetch() {
  const queryClient = useQueryClient();
  return () => refetchServerData(queryClient);
}

/** Returns a function that retries every failed query on screen, since they tend to fail together. */
export function useFailedQueryRetry() {
  const queryClient = useQueryClient();
  const predicate = (query) => query.state.status === 'error';
  return () => queryClient.refetchQueries({ type: 'active', predicate });
}

function useRefreshingMutation(send, refresh) {
  const { api } = useSession();
  return useMutation({
    mutationFn: (input) => send(api, input),
    onSuccess: () => refresh(),
    onError(error) {
      // The change may be stored although its response was lost. The error does not wait for this.
      if (error.code === 'no_connection') refresh();
    },
  });
}

/** Calls `send(api, input)` for a change that no list shows, and settles once the driver's state has it. */
export function useDriverMutation(send) {
  return useRefreshingMutation(send, useSession().refreshState);
}

/** Calls `send(api, input)`, and settles once the driver's state and the lists show the change. */
export function useApiMutation(send) {
  const { refreshState } = useSession();
  const refetchLists = useServerDataRefetch();
  return useRefreshingMutation(send, () => Promise.all([refreshState(), refetchLists()]));
}
