import { formatMoney, roundToMajorUnit } from '@flagfall/rules/money.js';
import { Card } from '../../components/Card.js';
import { DetailLine } from '../../components/DetailLine.js';
import { Column } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { LoadFailureBanner } from '../../components/QueryState.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { formatDate } from '../../format/dates.js';
import { useBestHours } from '../../services/performance.service.js';

function formatSlot({ weekday, startHour, endHour }) {
  const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;
  // January 2024 began on a Monday.
  const weekdayName = formatDate(`2024-01-0${weekday}`, 'EEEE');
  return `${weekdayName} ${formatHour(startHour)}–${formatHour(endHour)}`;
}

export function BestHours() {
  const city = useCity();
  const query = useBestHours();
  if (!query.data) {
    return <LoadFailureBanner query={query} message="We couldn’t load your best hours." />;
  }
  const { slots, weekCount } = query.data;
  return (
    <Card role="group" aria-label="Your best hours">
      <Column gap={2}>
        <Text variant="strong">Your best hours</Text>
        <Text variant="caption" color="muted">
          {slots.length > 0
            ? `Earned per hour online, in the last ${weekCount} weeks`
            : 'Drive for a few weeks, and you’ll see which hours pay you most.'}
        </Text>
      </Column>
      {slots.map((slot) => (
        <Column key={formatSlot(slot)} gap={6}>
          <DetailLine
            label={formatSlot(slot)}
            value={formatMoney(roundToMajorUnit(slot.earningsPerHour, city), city)}
          />
          <ProgressBar ratio={slot.earningsPerHour / slots[0].earningsPerHour} />
        </Column>
      ))}
    </Card>
  );
}
