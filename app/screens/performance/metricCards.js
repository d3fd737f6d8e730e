import { formatDecimal } from '@flagfall/rules/i18n/formats.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Stars } from '../../components/Stars.js';
import { Text } from '../../components/Text.js';
import { formatPercent, NO_DATA } from '../../format/units.js';

function Comparison({ text }) {
  return text && <Text variant="caption">{text}</Text>;
}

export function RatingCard({ metrics: { averageRating, ratingCount, ratings }, comparison }) {
  const average = Number(averageRating?.toFixed(1) ?? 0);
  return (
    <Card
      role="group"
      aria-label={t('performance.rating.title')}
      background="navy"
      border="amberMuted"
    >
      <Row gap={24}>
        <Column isCentered gap={2} style={styles.average}>
          <Text variant="money">{average > 0 ? formatDecimal(average, 1) : NO_DATA}</Text>
          <Stars rating={average} />
          <Text variant="caption" color="muted">
            {ratingCount > 0
              ? t('performance.rating.count', { count: ratingCount })
              : t('performance.rating.none')}
          </Text>
        </Column>
        <Column isFlexible gap={2}>
          {ratings.map(({ stars, count }) => (
            <Row
              key={stars}
              accessible
              role="img"
              aria-label={t('performance.rating.stars', { count: stars, ratingCount: count })}
              gap={6}
            >
              <Text variant="caption" color="muted" style={styles.stars}>
                {stars}
              </Text>
              <ProgressBar ratio={count / Math.max(1, ratingCount)} style={styles.bar} />
            </Row>
          ))}
        </Column>
      </Row>
      <Comparison text={comparison} />
    </Card>
  );
}

export function RateCard({ title, rate, color, detail, comparison }) {
  return (
    <Card role="group" aria-label={title}>
      <Row isSpread>
        <Text variant="strong">{title}</Text>
        <Text variant="title">{formatPercent(rate)}</Text>
      </Row>
      <ProgressBar ratio={rate ?? 0} color={color} />
      <Column gap={4}>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
        <Comparison text={comparison} />
      </Column>
    </Card>
  );
}

export function MetricTile({ icon, label, value, comparison }) {
  return (
    <Card role="group" aria-label={label} background="navy" gap={4} isFlexible>
      <Icon name={icon} />
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Comparison text={comparison} />
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { minWidth: 100 },
  stars: { fontVariant: ['tabular-nums'] },
  bar: { flex: 1 },
});
