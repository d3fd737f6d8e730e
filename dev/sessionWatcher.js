/** Calls `listener` with each session that the app's `runtime` starts. */
export function watchSessions(runtime, listener) {
  runtime.store.subscribe(({ session }, previousState) => {
    if (session && session !== previousState.session) listener(session);
  });
}
