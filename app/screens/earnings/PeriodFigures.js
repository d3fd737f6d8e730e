import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney, roundToMajorUnit } from '@flagfall/rules/money.js';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { DetailLine } from '../../components/DetailLine.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { formatShortDuration, NO_DATA } from '../../format/units.js';
import { FittedAmount } from './FittedAmount.js';

export function PeriodBreakdown({ totals: { fares, commission, fees, tips, bonuses } }) {
  const city = useCity();
  const formatLine = (amount) => formatMoney(amount, city, { fixedDecimals: true });
  return (
    <Card isCompact gap={4}>
      <DetailLine label={t('earnings.figures.fares')} value={formatLine(fares)} />
      <DetailLine label={t('earnings.figures.commission')} value={formatLine(-commission)} />
      {fees !== 0 && <DetailLine label={t('earnings.figures.fees')} value={formatLine(fees)} />}
      {tips !== 0 && <DetailLine label={t('earnings.figures.tips')} value={formatLine(tips)} />}
      {bonuses !== 0 && (
        <DetailLine label={t('earnings.figures.bonuses')} value={formatLine(bonuses)} />
      )}
    </Card>
  );
}

function Figure({ value, label }) {
  return (
    <Card accessible background="navy" gap={0} isFlexible isCentered style={styles.figure}>
      <FittedAmount variant="subheading" text={value} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Card>
  );
}

export function PeriodFigures({ totals: { tripCount, onlineMs, earningsPerHour } }) {
  const city = useCity();
  const hourlyPay =
    earningsPerHour === null ? NO_DATA : formatMoney(roundToMajorUnit(earningsPerHour, city), city);
  return (
    <Row gap={8} style={styles.figures}>
      <Figure value={String(tripCount)} label={t('earnings.figures.trips', { count: tripCount })} />
      <Figure value={formatShortDuration(onlineMs)} label={t('earnings.figures.online')} />
      <Figure value={hourlyPay} label={t('earnings.figures.perHour')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch' },
  figure: { justifyContent: 'center', paddingHorizontal: 4, paddingVertical: 10 },
});
