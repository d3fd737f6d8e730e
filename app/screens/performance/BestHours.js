import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney, roundToMajorUnit } from '@flagfall/rules/money.js';
import { Card } from '../../components/Card.js';
import { DetailLine } from '../../components/DetailLine.js';
import { Column } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { LoadFailureBanner } from '../../components/QueryState.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { formatWeekday } from '../../format/dates.js';
import { useBestHours } from '../../services/performance.service.js';

function formatSlot({ weekday, startHour, endHour }) {
  const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;
  return `${formatWeekday(weekday, 'EEEE')} ${formatHour(startHour)}–${formatHour(endHour)}`;
}

export function BestHours() {
  const city = useCity();
  const query = useBestHours();
  if (!query.data) {
    return <LoadFailureBanner query={query} message={t('performance.bestHours.loadFailed')} />;
  }
  const { slots, weekCount } = query.data;
  return (
    <Card role="group" aria-label={t('performance.bestHours.title')}>
      <Column gap={2}>
        <Text variant="strong">{t('performance.bestHours.title')}</Text>
        <Text variant="caption" color="muted">
          {slots.length > 0
            ? t('performance.bestHours.subtitle', { weekCount })
            : t('performance.bestHours.empty')}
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
