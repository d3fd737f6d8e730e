import { t } from '@flagfall/rules/i18n/translate.js';
import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { UnconfirmedContactBanner } from '../../components/UnconfirmedContacts.js';
import { useIsOnline, useSessionState } from '../../context/SessionContext.js';
import { describeDocumentProblem } from '../../format/documents.js';
import { useLocationAccess } from '../../hooks/useLocationAccess.js';
import { useOfferBlockers } from '../../hooks/useOfferBlockers.js';
import { ClosedAppWarning, LocationWarning } from './locationWarnings.js';

export function HomeWarnings() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const documentProblem = describeDocumentProblem(useSessionState((state) => state.documents));
  const blockers = useOfferBlockers();
  const location = useLocationAccess();

  if (isOnline && location.permission && location.upgrade) return <LocationWarning {...location} />;
  if (isOnline && !blockers.documents && Platform.OS === 'ios') return <ClosedAppWarning />;
  if (!documentProblem) return isOnline ? null : <UnconfirmedContactBanner />;
  if (isOnline && !blockers.documents) return null;
  return (
    <Banner
      icon="document-text"
      tone={documentProblem.tone}
      message={documentProblem.message}
      actionTitle={t('home.warnings.updateDocuments')}
      onAction={() => navigation.navigate('Documents')}
    />
  );
}
