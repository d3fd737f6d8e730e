import { isAwaitingCash } from '@flagfall/rules/stages.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { StoredDocuments } from '../../components/documents/StoredDocuments.js';
import { Row } from '../../components/Layout.js';
import { Logo } from '../../components/Logo.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { UnconfirmedContacts } from '../../components/UnconfirmedContacts.js';
import { useCity, useDriver, useSession, useSessionState } from '../../context/SessionContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLinks } from '../../hooks/useLinks.js';
import { SignOutDialog } from '../profile/SignOutDialog.js';
import { PaymentCard } from '../ride/PaymentCard.js';
import { StatusSummary } from './StatusSummary.js';

export function StatusScreen({ navigation }) {
  const { refreshState } = useSession();
  const { supportPhone } = useCity();
  const links = useLinks();
  const { make, model, plate } = useSessionState((state) => state.vehicle);
  const isInReview = useDriver().status === 'pending_review';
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

  const header = (
    <Row isSpread>
      <Logo size={30} />
      <Button variant="quiet" title="Sign out" onPress={signOutDialog.open} />
    </Row>
  );
  const footer = isInReview && (
    <Button
      variant="outline"
      title="Look around the app"
      onPress={() => navigation.navigate('Main')}
    />
  );
  return (
    <Screen header={header} footer={footer} onRefresh={refreshState}>
      {isOutOfDate && (
        <Banner message="This may be out of date." actionTitle="Retry" onAction={refreshState} />
      )}
      {trip && isAwaitingCash(trip) && <PaymentCard trip={trip} />}
      <StatusSummary />
      <StoredDocuments />
      {isInReview ? (
        <>
          <UnconfirmedContacts />
          <RowGroup>
            <GroupRow
              icon="car-outline"
              title={`${make} ${model} · ${plate}`}
              subtitle="Correct your vehicle’s details"
              onPress={() => navigation.navigate('Vehicle')}
            />
          </RowGroup>
        </>
      ) : (
        <RowGroup>
          {supportPhone && (
            <GroupRow
              icon="headset-outline"
              title="Call support"
              onPress={() => links.callNumber(supportPhone)}
            />
          )}
          <GroupRow
            icon="trash-outline"
            color="bad"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      )}
      {signOutDialog.isOpen && <SignOutDialog onClose={signOutDialog.close} />}
    </Screen>
  );
}
