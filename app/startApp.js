import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { createRuntime } from './sync/runtime.js';

/** Starts the app on `platform`. Call it at module scope: a background launch mounts no views. */
export function startApp(platform, { onReady } = {}) {
  const runtime = createRuntime(platform);
  platform.setUncaughtErrorHandler((error) => runtime.reportError(error, 'uncaught'));
  platform.location.setFixHandler(runtime.receiveFixes);
  registerRootComponent(() => <App runtime={runtime} onReady={onReady} />);
  return runtime;
}
