import { StoredDocuments } from '../../components/documents/StoredDocuments.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { useSession } from '../../context/SessionContext.js';

export function DocumentsScreen() {
  return (
    <Screen header={<ScreenHeader title="Documents" />} onRefresh={useSession().refreshState}>
      <Text color="muted">
        Tap a document to replace it. You can keep driving while we review a renewal.
      </Text>
      <StoredDocuments />
    </Screen>
  );
}
