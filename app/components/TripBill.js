import { describeBillChange } from '@flagfall/rules/corrections.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { useCity } from '../context/SessionContext.js';
import { describeSettlement, hasBill } from '../format/bills.js';
import { formatClockTime, formatDayHeading, toLocalDate } from '../format/dates.js';
import { useToday } from '../hooks/useToday.js';
import { Card } from './Card.js';
import { FareBreakdown } from './FareBreakdown.js';
import { Text } from './Text.js';

function CorrectionCard({ correction: { correctedAt, changes, note } }) {
  const city = useCity();
  const day = formatDayHeading(toLocalDate(correctedAt, city), useToday());
  return (
    <Card accessible background="navy" gap={4}>
      <Text variant="strong">{t('bill.changedByDispatch')}</Text>
      {changes.map((change) => (
        <Text key={change.field}>{describeBillChange(change, city)}</Text>
      ))}
      {note && <Text color="muted">{note}</Text>}
      <Text variant="caption" color="muted">
        {`${day} · ${formatClockTime(correctedAt, city)}`}
      </Text>
    </Card>
  );
}

/** A trip's bill, its effect on the balance, and every change that dispatch has made to it. */
export function TripBill({ trip }) {
  const city = useCity();
  return (
    <>
      {hasBill(trip) && (
        <>
          <FareBreakdown trip={trip} />
          <Text variant="caption" color="muted">
            {describeSettlement(trip, city)}
          </Text>
        </>
      )}
      {trip.corrections.map((correction, index) => (
        <CorrectionCard key={index} correction={correction} />
      ))}
    </>
  );
}
