import { t } from '@flagfall/rules/i18n/translate.js';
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
          {t('bill.estimatedNote')}
        </Text>
      )}
      {hasUnbookedFare && trip.meteredFare !== trip.finalFare && (
        <Text variant="caption" color="muted">
          {t('bill.unbookedFareNote', { amount: formatMoney(trip.meteredFare, city) })}
        </Text>
      )}
    </Card>
  );
}
