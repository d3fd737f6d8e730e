import { t } from '@flagfall/rules/i18n/translate.js';
import { isAwaitingCash } from '@flagfall/rules/stages.js';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { StoredDocuments } from '../../components/documents/StoredDocuments.js';
import { MutationButton } from '../../components/forms/MutationButton.js';
import { LanguageButton } from '../../components/LanguageButton.js';
import { Row } from '../../components/Layout.js';
import { Logo } from '../../components/Logo.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { SupportRow } from '../../components/SupportRow.js';
import { UnconfirmedContacts } from '../../components/UnconfirmedContacts.js';
import { useCity, useDriver, useSession, useSessionState } from '../../context/SessionContext.js';
import { useContactStatus } from '../../hooks/useContactStatus.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useResubmission } from '../../services/profile.service.js';
import { YearStatements } from '../earnings/YearStatements.js';
import { SignOutDialog } from '../profile/SignOutDialog.js';
import { PaymentCard } from '../ride/PaymentCard.js';
import { ApplicationDetails } from './ApplicationDetails.js';
import { StatusBalance } from './StatusBalance.js';
import { StatusSummary } from './StatusSummary.js';

function LookAroundButton() {
  const navigation = useNavigation();
  const openApp = () => navigation.navigate('Main');
  return <Button variant="outline" title={t('onboarding.status.lookAround')} onPress={openApp} />;
}

function ResubmitButton() {
  return (
    <MutationButton
      mutation={useResubmission()}
      variant="outline"
      title={t('onboarding.status.resubmit')}
    />
  );
}

const FOOTERS = { pending_review: <LookAroundButton />, rejected: <ResubmitButton /> };

export function StatusScreen({ navigation }) {
  const { refreshState } = useSession();
  const { supportPhone } = useCity();
  const { status } = useDriver();
  const { canResetPassword } = useContactStatus();
  const isOutOfDate = useSessionState(
    (state) => Boolean(state.refreshError) && state.connection !== 'disconnected',
  );
  // A suspension ends the trip at once, and the passenger may still be in the car.
  const trip = useSessionState((state) => state.trip);
  const signOutDialog = useDisclosure();
  useFocusEffect(
    useCallback(() => {
      refreshState();
    }, [refreshState]),
  );

  const support = supportPhone && (
    <RowGroup>
      <SupportRow phone={supportPhone} />
    </RowGroup>
  );
  const header = (
    <Row isSpread>
      <Logo size={30} />
      <Button variant="quiet" title={t('profile.signOut.title')} onPress={signOutDialog.open} />
    </Row>
  );
  return (
    <Screen header={header} footer={FOOTERS[status]} onRefresh={refreshState}>
      {isOutOfDate && (
        <Banner
          message={t('components.loading.outOfDate')}
          actionTitle={t('common.retry')}
          onAction={refreshState}
        />
      )}
      {trip && isAwaitingCash(trip) && <PaymentCard trip={trip} />}
      <StatusSummary />
      {status === 'suspended' ? (
        <>
          {support}
          <StatusBalance />
          <YearStatements />
          <StoredDocuments />
        </>
      ) : (
        <>
          {!canResetPassword && <UnconfirmedContacts />}
          <StoredDocuments />
          {canResetPassword && <UnconfirmedContacts />}
          <ApplicationDetails />
          {support}
          {status === 'rejected' && <StatusBalance />}
        </>
      )}
      {status !== 'pending_review' && (
        <RowGroup>
          <GroupRow
            icon="trash-outline"
            color="bad"
            title={t('profile.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      )}
      <LanguageButton />
      {signOutDialog.isOpen && <SignOutDialog onClose={signOutDialog.close} />}
    </Screen>
  );
}
