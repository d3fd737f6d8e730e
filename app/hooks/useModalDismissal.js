import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * Calls `onDismissed` once `dismiss` has hidden a modal, so that it can open a system sheet.
 * If a modal closes beneath such a sheet, iOS removes the sheet and leaves the modal on screen.
 */
export function useModalDismissal(onDismissed) {
  const [isDismissing, setIsDismissing] = useState(false);
  return {
    isVisible: !isDismissing,
    // Android has no `onDismiss` event, and shows system sheets in another activity.
    dismiss: () => (Platform.OS === 'ios' ? setIsDismissing(true) : onDismissed()),
    onDismiss: () => isDismissing && onDismissed(),
  };
}
