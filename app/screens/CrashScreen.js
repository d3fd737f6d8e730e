import { t } from '@flagfall/rules/i18n/translate.js';
import { EmptyState } from '../components/EmptyState.js';

/** Shown after a rendering error. The trip and the meter live outside React, so they carry on. */
export function CrashScreen({ resetErrorBoundary }) {
  return (
    <EmptyState
      icon="construct-outline"
      title={t('components.crash.screenTitle')}
      message={t('components.crash.screenMessage')}
      actionTitle={t('common.reopen')}
      onAction={resetErrorBoundary}
    />
  );
}
