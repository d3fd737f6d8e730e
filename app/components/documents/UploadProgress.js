import { formatPercent } from '../../format/units.js';
import { Column } from '../Layout.js';
import { ProgressBar } from '../ProgressBar.js';
import { Text } from '../Text.js';

export function UploadProgress({ ratio }) {
  return (
    <Column gap={6}>
      <Text variant="caption" color="muted">
        {ratio < 1 ? `Uploading, ${formatPercent(ratio)}` : 'Checking…'}
      </Text>
      <ProgressBar label="Upload" ratio={ratio} />
    </Column>
  );
}
