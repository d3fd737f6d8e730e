import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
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

  const [wasUpgradeRefused, setWasUpgradeRefused] = useState(false);
  async function requestUpgrade() {
    const newPermission = await requestPermission({ isBackground: permission === 'whileInUse' });
    setWasUpgradeRefused(newPermission === permission);
  }

  // notifee reports Android's alerts as denied before their first prompt.
  const isDenialFinal = moduleName !== 'alerts' || Platform.OS !== 'android';
  // App Review rejects an "Allow" button before the prompt, and Settings opening after a refusal.
  const upgrade =
    (permission === 'denied' && isDenialFinal) || wasUpgradeRefused
      ? { title: 'Settings', start: links.openSettings }
      : { title: 'Continue', start: requestUpgrade };

  return { permission, requestPermission, upgrade };
}

export function isLocationGranted(permission) {
  return permission === 'always' || permission === 'whileInUse';
}
