import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

const useDialogQueue = create(() => ({ ids: [] }));

/** Queues open dialogs: iOS refuses a second modal, and React Native never presents it again. */
export function useIsFirstOpenDialog(isOpen) {
  const id = useId();
  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    useDialogQueue.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useDialogQueue.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isOpen]);
  return useDialogQueue(({ ids }) => isOpen && ids[0] === id);
}
