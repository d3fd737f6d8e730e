import { formatMoney } from '@flagfall/rules/money.js';
import { Fragment } from 'react';
import { useCity } from '../context/SessionContext.js';
import { listBillSections } from '../format/bills.js';
import { Card } from './Card.js';
import { DetailLine } from './DetailLine.js';
import { Divider } from './Layout.js';
import { Text } from './Text.js';

export function FareBreakdown({ trip }) {
  const city = useCity();
  const renderLine = ({ amount, ...line }, index) => (
    <DetailLine key={index} {...line} value={formatMoney(amount, city, { fixedDecimals: true })} />
  );
  const hasUnbookedFare = trip.status === 'completed' && trip.meteredFare !== null;
  return (
    <Card gap={8}>
      {listBillSections(trip, city).map((lines, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {lines.map(renderLine)}
        </Fragment>
      ))}
      {trip.isEstimated && (
        <Text variant="caption" color="muted">
          GPS was missing for part of this trip, so the fare is estimated.
        </Text>
      )}
      {hasUnbookedFare && trip.meteredFare !== trip.finalFare && (
        <Text variant="caption" color="muted">
          {`Dispatch ended this trip before you did. Your meter read ${formatMoney(trip.meteredFare, city)}, and the difference went to dispatch for review.`}
        </Text>
      )}
    </Card>
  );
}
