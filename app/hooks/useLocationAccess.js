import { Platform } from 'react-native';
import { useDisclosure } from './useDisclosure.js';
import { isLocationGranted, usePermission } from './usePermission.js';

/**
 * Returns the location `permission`, the `upgrade` that would improve it or else null, and the
 * props of the LocationDisclosure that the caller must render.
 */
export function useLocationAccess() {
  const { permission, upgrade } = usePermission('location');
  const { isOpen, open, close } = useDisclosure();

  function continueUpgrade() {
    close();
    upgrade.start();
  }

  function getUpgrade() {
    // iOS starts no JavaScript for a closed app, so "Always" would only drain the battery.
    if (Platform.OS === 'ios') return isLocationGranted(permission) ? null : upgrade;
    if (permission === 'always') return null;
    return upgrade.isPrompt ? { ...upgrade, start: open } : upgrade;
  }

  return {
    permission,
    upgrade: getUpgrade(),
    disclosureProps: { isOpen, onClose: close, onContinue: continueUpgrade },
  };
}
