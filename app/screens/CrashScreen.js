import { EmptyState } from '../components/EmptyState.js';

/** Shown after a rendering error. The trip and the meter live outside React, so they carry on. */
export function CrashScreen({ resetErrorBoundary }) {
  return (
    <EmptyState
      icon="construct-outline"
      title="This screen stopped working"
      message="Your trip and your earnings are safe, and the meter keeps running."
      actionTitle="Reopen"
      onAction={resetErrorBoundary}
    />
  );
}
