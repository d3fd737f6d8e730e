import { formatMoney } from '@flagfall/rules/money.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { describeCancellation, getWrittenCancelReason } from '../../format/trips.js';
import { useLinks } from '../../hooks/useLinks.js';

export function CancellationCard({ trip }) {
  const city = useCity();
  const links = useLinks();
  const wasDriven = trip.meteredFare !== null;
  const writtenReason = getWrittenCancelReason(trip);
  return (
    <Card background="navy" gap={4}>
      <Text variant="subheading">{describeCancellation(trip)}</Text>
      {writtenReason && <Text>{`Reason: ${writtenReason}`}</Text>}
      <Text color="muted">
        {trip.cancelledBy === 'driver'
          ? 'This counts towards your cancellation rate.'
          : 'This doesn’t count against you.'}
      </Text>
      {wasDriven && (
        <Text color="muted">
          The meter read {formatMoney(trip.meteredFare, city)}. The route you drove went to dispatch
          for review.
        </Text>
      )}
      {trip.paymentState === 'cash_collected' && (
        <Text color="muted">You collected the fare in cash.</Text>
      )}
      {wasDriven && city.supportPhone && (
        <Button
          variant="link"
          icon="headset"
          title="Call dispatch"
          onPress={() => links.callNumber(city.supportPhone)}
        />
      )}
    </Card>
  );
}
