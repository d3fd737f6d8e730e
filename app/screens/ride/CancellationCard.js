import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { isDrivenCancellation } from '@flagfall/rules/stages.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { describeCancellation, getWrittenCancelReason } from '../../format/trips.js';
import { useLinks } from '../../hooks/useLinks.js';

export function CancellationCard({ trip }) {
  const city = useCity();
  const links = useLinks();
  const wasDriven = isDrivenCancellation(trip);
  const writtenReason = getWrittenCancelReason(trip);
  return (
    <Card background="navy" gap={4}>
      <Text variant="subheading">{describeCancellation(trip)}</Text>
      {writtenReason && (
        <Text>{t('ride.cancellation.writtenReason', { reason: writtenReason })}</Text>
      )}
      <Text color="muted">
        {trip.cancelledBy === 'driver'
          ? t('ride.cancellation.counted')
          : t('ride.cancellation.notCounted')}
      </Text>
      {wasDriven && (
        <Text color="muted">
          {t('ride.cancellation.meteredFare', { amount: formatMoney(trip.meteredFare, city) })}
        </Text>
      )}
      {trip.paymentState === 'cash_collected' && (
        <Text color="muted">{t('ride.cancellation.cashCollected')}</Text>
      )}
      {wasDriven && city.supportPhone && (
        <Button
          variant="link"
          icon="headset"
          title={t('ride.callDispatch')}
          onPress={() => links.callNumber(city.supportPhone)}
        />
      )}
    </Card>
  );
}
