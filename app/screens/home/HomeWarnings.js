import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner.js';
import { UnconfirmedContactBanner } from '../../components/UnconfirmedContacts.js';
import { useSessionState } from '../../context/SessionContext.js';
import { describeDocumentProblem } from '../../format/documents.js';
import { useOfferBlockers } from '../../hooks/useOfferBlockers.js';
import { usePermission } from '../../hooks/usePermission.js';

const LOCATION_WARNINGS = {
  whileInUse: 'Offers stop when the app is closed. Set location to “Always”.',
  denied: 'Precise location is off for Flagfall, so you won’t get offers.',
  undetermined: 'Flagfall needs your location to send you offers.',
};

export function HomeWarnings() {
  const navigation = useNavigation();
  const isOnline = useSessionState((state) => Boolean(state.shift));
  const documentProblem = describeDocumentProblem(useSessionState((state) => state.documents));
  const blockers = useOfferBlockers();
  const { permission, upgrade } = usePermission('location');
  const locationWarning = isOnline && LOCATION_WARNINGS[permission];

  if (locationWarning) {
    return (
      <Banner
        icon="location"
        message={locationWarning}
        actionTitle={upgrade.title}
        onAction={upgrade.start}
      />
    );
  }
  if (!documentProblem) return isOnline ? null : <UnconfirmedContactBanner />;
  if (isOnline && !blockers.documents) return null;
  return (
    <Banner
      icon="document-text"
      tone={documentProblem.tone}
      message={documentProblem.message}
      actionTitle="Update"
      onAction={() => navigation.navigate('Documents')}
    />
  );
}
