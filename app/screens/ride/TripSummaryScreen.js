import { describeDropOff } from '@flagfall/rules/destinations.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import {
  isDrivenCancellation,
  isTripActive,
  needsCashConfirmation,
} from '@flagfall/rules/stages.js';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Column, Row } from '../../components/Layout.js';
import { ReceiptButton } from '../../components/ReceiptButton.js';
import { Screen } from '../../components/Screen.js';
import { StageButton } from '../../components/StageButton.js';
import { Text } from '../../components/Text.js';
import { TripBill } from '../../components/TripBill.js';
import {
  useCity,
  useIsPinRefused,
  useSession,
  useSessionState,
} from '../../context/SessionContext.js';
import { formatClockTime } from '../../format/dates.js';
import { getTripEndTime } from '../../format/trips.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { CancellationCard } from './CancellationCard.js';
import { CashConfirmationButton, UnpaidReport } from './CashActions.js';
import { PaymentCard } from './PaymentCard.js';
import { PinCorrection } from './PinCorrection.js';
import { ProblemReport } from './ProblemReport.js';
import { SafetyButton } from './SafetyButton.js';

function SummaryActions({ trip }) {
  const { dismissTrip } = useSession().tripActions;
  const isPinRefused = useIsPinRefused();
  const needsCash = needsCashConfirmation(trip);
  return (
    <>
      {needsCash ? (
        <CashConfirmationButton trip={trip} />
      ) : (
        <StageButton
          title={t('ride.summary.backToHome')}
          isDisabled={isPinRefused}
          onPress={dismissTrip}
        />
      )}
      <View style={styles.links}>
        {needsCash && <UnpaidReport trip={trip} />}
        {needsCash && trip.status === 'cancelled' && (
          <Button
            isTapGuarded
            variant="quiet"
            title={t('ride.summary.backToHome')}
            onPress={dismissTrip}
          />
        )}
        <ProblemReport tripId={trip.id} />
      </View>
    </>
  );
}

export function TripSummaryScreen({ navigation }) {
  const city = useCity();
  const trip = useSessionState((state) => state.trip);
  const unreadCount = useSessionState((state) => state.unreadMessageCount);
  const isNarrow = useIsNarrow();
  // The trip changes one render before the navigator removes this screen.
  if (!trip || isTripActive(trip)) return null;

  const isCompleted = trip.status === 'completed';
  const wasDriven = isCompleted || isDrivenCancellation(trip);
  return (
    <Screen header={<PinCorrection />} footer={<SummaryActions key={trip.id} trip={trip} />}>
      <Column>
        <Row gap={8} style={styles.titleRow}>
          <Text role="heading" variant={isNarrow ? 'heading' : 'title'} style={styles.title}>
            {isCompleted ? t('ride.summary.completed') : t('ride.summary.cancelled')}
          </Text>
          <SafetyButton />
          <ReceiptButton trip={trip} />
          <IconButton
            icon="chatbubble-ellipses-outline"
            label={t('chat.title')}
            count={unreadCount}
            onPress={() => navigation.navigate('Chat', { tripId: trip.id })}
          />
        </Row>
        <Text color="muted" numberOfLines={2}>
          {`${formatClockTime(getTripEndTime(trip), city)} · ${wasDriven ? describeDropOff(trip) : trip.pickupAddress}`}
        </Text>
      </Column>
      {isCompleted ? <PaymentCard trip={trip} /> : <CancellationCard trip={trip} />}
      <TripBill trip={trip} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The scroll view would clip the unread count, which overhangs its button.
  titleRow: { paddingTop: 4 },
  title: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', columnGap: 16 },
});
