import { t } from '@flagfall/rules/i18n/translate.js';
import { formatPercent } from '../../format/units.js';
import { Column } from '../Layout.js';
import { ProgressBar } from '../ProgressBar.js';
import { Text } from '../Text.js';

export function UploadProgress({ ratio }) {
  return (
    <Column gap={6}>
      <Text variant="caption" color="muted">
        {ratio < 1
          ? t('documents.upload.progress', { percent: formatPercent(ratio) })
          : t('documents.upload.checking')}
      </Text>
      <ProgressBar label={t('documents.upload.label')} ratio={ratio} />
    </Column>
  );
}
