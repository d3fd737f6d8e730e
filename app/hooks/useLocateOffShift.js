import { useEffect } from 'react';
import { useIsOnline, useSession } from '../context/SessionContext.js';
import { isLocationGranted, usePermission } from './usePermission.js';

/** Takes one fix for the store's `position`, which nothing tracks while the driver is offline. */
export function useLocateOffShift() {
  const { tracking } = useSession();
  const isOnline = useIsOnline();
  const canLocate = isLocationGranted(usePermission('location').permission);

  useEffect(() => {
    if (canLocate && !isOnline) tracking.locateOnce();
  }, [canLocate, isOnline, tracking]);
}
