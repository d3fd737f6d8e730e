import { t } from '@flagfall/rules/i18n/translate.js';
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
    <Screen
      header={<ScreenHeader title={t('menu.documents')} />}
      onRefresh={useSession().refreshState}
    >
      {blocker && <Banner message={blocker} />}
      <Text color="muted">{blocker ? t('documents.replaceHint') : t('documents.renewalHint')}</Text>
      <StoredDocuments />
    </Screen>
  );
}
