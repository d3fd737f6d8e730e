import { Banner } from '../../components/Banner.js';
import { StoredDocuments } from '../../components/documents/StoredDocuments.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { useSession } from '../../context/SessionContext.js';
import { useOfferBlockers } from '../../hooks/useOfferBlockers.js';

export function DocumentsScreen() {
  const { account, documents } = useOfferBlockers();
  const blocker = account ?? documents;
  return (
    <Screen header={<ScreenHeader title="Documents" />} onRefresh={useSession().refreshState}>
      {blocker && <Banner message={blocker} />}
      <Text color="muted">
        {blocker
          ? 'Tap a document to replace it.'
          : 'Tap a document to replace it. You can keep driving while we review a renewal.'}
      </Text>
      <StoredDocuments />
    </Screen>
  );
}
