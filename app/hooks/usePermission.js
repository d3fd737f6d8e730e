import { t } from '@flagfall/rules/i18n/translate.js';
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
  useEffect(() => appState.subscribeToFocus(() => refetch()), [appState, refetch]);

  const { mutateAsync: requestPermission } = useMutation({
    mutationFn: (options) => deviceModule.requestPermission(options),
    onSuccess: (newPermission) => queryClient.setQueryData(queryKey, newPermission),
  });

  const [wasUpgradeRefused, setWasUpgradeRefused] = useState(false);
  async function requestUpgrade() {
    const newPermission = await requestPermission({ isBackground: permission === 'whileInUse' });
    // Android shows its dialog for the Location switch any number of times.
    setWasUpgradeRefused(newPermission === permission && permission !== 'servicesDisabled');
  }

  // notifee reports Android's alerts as denied before their first prompt.
  const isDenialFinal = moduleName !== 'alerts' || Platform.OS !== 'android';
  const needsSettings =
    wasUpgradeRefused ||
    (permission === 'denied' && isDenialFinal) ||
    (permission === 'servicesDisabled' && Platform.OS === 'ios');
  // App Review rejects an "Allow" button before the prompt, and Settings opening after a refusal.
  const upgrade = needsSettings
    ? { title: t('common.settings'), start: links.openSettings }
    : { title: t('common.continue'), start: requestUpgrade, isPrompt: true };

  return { permission, requestPermission, upgrade };
}

export function isLocationGranted(permission) {
  return permission === 'always' || permission === 'whileInUse';
}
