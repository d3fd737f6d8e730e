import { useRuntime } from '../context/RuntimeContext.js';
import { getErrorMessage } from '../format/errors.js';

/** Returns an `onError` for a mutation whose control has no room for a message. */
export function useErrorNotice() {
  const { showNotice } = useRuntime();
  return (error) => showNotice(getErrorMessage(error));
}
