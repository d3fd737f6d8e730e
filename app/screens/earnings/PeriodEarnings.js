import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { Column, Row } from '../../components/Layout.js';
import { DataAge, LoadFailureBanner, Spinner } from '../../components/QueryState.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { formatPeriod } from '../../format/dates.js';
import { NO_DATA } from '../../format/units.js';
import { useToday } from '../../hooks/useToday.js';
import { EarningsChart } from './EarningsChart.js';
import { FittedAmount } from './FittedAmount.js';
import { PeriodBreakdown, PeriodFigures } from './PeriodFigures.js';

const UNIT_TEXTS = {
  day: {
    getPreviousLabel: () => t('earnings.period.day.previous'),
    getNextLabel: () => t('earnings.period.day.next'),
    getFailureMessage: () => t('earnings.period.day.loadFailed'),
  },
  week: {
    getPreviousLabel: () => t('earnings.period.week.previous'),
    getNextLabel: () => t('earnings.period.week.next'),
    getFailureMessage: () => t('earnings.period.week.loadFailed'),
  },
  month: {
    getPreviousLabel: () => t('earnings.period.month.previous'),
    getNextLabel: () => t('earnings.period.month.next'),
    getFailureMessage: () => t('earnings.period.month.loadFailed'),
  },
};

/** Either total is negative in a period that corrects an earlier one. */
function describeTotals({ commission, bonuses }, city) {
  const formatAbsolute = (amount) => formatMoney(Math.abs(amount), city);
  const notes = [
    commission >= 0 && t('earnings.totals.commission', { amount: formatAbsolute(commission) }),
    commission < 0 &&
      t('earnings.totals.commissionReturned', { amount: formatAbsolute(commission) }),
    bonuses > 0 && t('earnings.totals.bonuses', { amount: formatAbsolute(bonuses) }),
    bonuses < 0 && t('earnings.totals.bonusesReversed', { amount: formatAbsolute(bonuses) }),
  ];
  return notes.filter(Boolean).join(',\n');
}

function PeriodTotal({ summary: { period, totals } }) {
  const city = useCity();
  const today = useToday();
  return (
    <Column accessible isCentered>
      <Text variant="caption" color="muted">
        {formatPeriod(period, today)}
      </Text>
      <FittedAmount variant="hero" text={formatMoney(totals.earnings, city)} />
      <Text variant="caption" color="muted" align="center">
        {describeTotals(totals, city)}
      </Text>
    </Column>
  );
}

function PeriodDetails({ summary: { period, totals, days }, style }) {
  const hasEarnings = days.some((day) => day.earnings !== 0);
  return (
    <Column gap={12} style={style}>
      {hasEarnings && period.unit !== 'day' && <EarningsChart days={days} />}
      <PeriodFigures totals={totals} />
      {hasEarnings && <PeriodBreakdown totals={totals} />}
    </Column>
  );
}

/** The earnings of one period, with arrows to its neighbours. The last one stays while another loads. */
export function PeriodEarnings({ query, unit, offset, onOffsetChange }) {
  const { data: summary, isPlaceholderData, isFetching } = query;
  const isLoading = isPlaceholderData || (!summary && isFetching);
  return (
    <Column gap={8}>
      <Row gap={0} style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label={UNIT_TEXTS[unit].getPreviousLabel()}
          isRepeatable
          background="transparent"
          isDisabled={!summary?.period.hasEarlier}
          onPress={() => onOffsetChange(offset + 1)}
        />
        <Column isFlexible>
          {isLoading && <Spinner isCompact />}
          {!isLoading && summary && <PeriodTotal summary={summary} />}
          {!isLoading && !summary && <FittedAmount variant="hero" text={NO_DATA} />}
          {!isLoading && <DataAge query={query} align="center" />}
        </Column>
        <IconButton
          icon="chevron-forward"
          label={UNIT_TEXTS[unit].getNextLabel()}
          isRepeatable
          background="transparent"
          isDisabled={offset === 0}
          onPress={() => onOffsetChange(offset - 1)}
        />
      </Row>
      <LoadFailureBanner query={query} message={UNIT_TEXTS[unit].getFailureMessage()} />
      {summary && <PeriodDetails summary={summary} style={isLoading && styles.outdated} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  stepper: { minHeight: 78, marginHorizontal: -12 },
  outdated: { opacity: 0.4 },
});
