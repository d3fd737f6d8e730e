import {
  calculateCommission,
  calculateFare,
  calculateNetFare,
  COMMISSION_PERCENT,
} from '@flagfall/rules/fare.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { useCity } from '../context/SessionContext.js';
import { Card } from './Card.js';
import { DetailLine } from './DetailLine.js';
import { Divider } from './Layout.js';
import { Text } from './Text.js';

export function FareBreakdown({ trip }) {
  const city = useCity();
  const { rates, distanceKm, durationMin, finalFare } = trip;
  const { base, distance, time, adjustment, isMinimum } = calculateFare(trip);
  const formatAmount = (amount) => formatMoney(amount, city, { fixedDecimals: true });
  return (
    <Card gap={8}>
      <DetailLine label="Base fare" value={formatAmount(base)} />
      <DetailLine
        label={`${distanceKm.toFixed(2)} km × ${formatMoney(rates.perKm, city)}`}
        value={formatAmount(distance)}
      />
      <DetailLine
        label={`${durationMin} min × ${formatMoney(rates.perMin, city)}`}
        value={formatAmount(time)}
      />
      {adjustment !== 0 && (
        <DetailLine
          label={isMinimum ? 'Up to the minimum fare' : 'Rounding'}
          value={formatAmount(adjustment)}
        />
      )}
      <Divider />
      <DetailLine
        isTotal
        label={trip.isEstimated ? 'Fare, estimated' : 'Fare'}
        value={formatAmount(finalFare)}
      />
      <DetailLine
        label={`Commission, ${COMMISSION_PERCENT}%`}
        value={formatAmount(-calculateCommission(finalFare))}
      />
      <Divider />
      <DetailLine
        isTotal
        label={trip.isReportedUnpaid ? 'Yours if paid' : 'You keep'}
        value={formatAmount(calculateNetFare(finalFare))}
        valueColor={trip.isReportedUnpaid ? 'muted' : 'good'}
      />
      {trip.isEstimated && (
        <Text variant="caption" color="muted">
          GPS was missing for part of this trip, so the fare is estimated. Dispatch checks such
          fares.
        </Text>
      )}
      {trip.meteredFare !== null && (
        <Text variant="caption" color="muted">
          Dispatch ended this trip before you did. Your meter read{' '}
          {formatMoney(trip.meteredFare, city)}, and the difference went to dispatch for review.
        </Text>
      )}
    </Card>
  );
}
