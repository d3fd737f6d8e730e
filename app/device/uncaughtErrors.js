/** Passes `handleError` every error that nothing else catches. A fatal one waits for its promise. */
export function setUncaughtErrorHandler(handleError) {
  const { ErrorUtils, HermesInternal } = globalThis;
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleError(error).finally(() => defaultHandler(error, isFatal)),
  );
  // React Native tracks unhandled rejections only in development, where it shows them on screen.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (id, error) => handleError(error),
    });
  }
}
