import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../context/RuntimeContext.js';

/** Tracks the permission of the device module `moduleName`: 'location', 'alerts' or 'camera'. */
export function usePermission(moduleName) {
  const { appState, links, [moduleName]: deviceModule } = usePlatform();
  const queryClient = useQueryClient();
  const queryKey = ['permission', moduleName];
  const { data: permission, refetch } = useQuery({
    queryKey,
    queryFn: () => deviceModule.getPermission(),
    staleTime: 0,
    meta: { isTransient: true },
  });

  // The driver may have changed it in the system settings.
  useEffect(() => appState.subscribe((isActive) => isActive && refetch()), [appState, refetch]);

  const { mutateAsync: requestPermission } = useMutation({
    mutationFn: (options) => deviceModule.requestPermission(options),
    onSuccess: (newPermission) => queryClient.setQueryData(queryKey, newPermission),
  });

  /** Asks for the next level, and opens the settings if the system no longer shows its prompt. */
  async function upgradePermission() {
    const newPermission = await requestPermission({ isBackground: permission === 'whileInUse' });
    if (newPermission === permission) links.openSettings();
  }

  return { permission, requestPermission, upgradePermission };
}

export function isLocationGranted(permission) {
  return permission === 'always' || permission === 'whileInUse';
}
