import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, radii, sizes } from '../../constants/theme.js';
import { useCity, useSessionState } from '../../context/SessionContext.js';
import { formatDuration, NO_DATA } from '../../format/units.js';
import { useDataAge } from '../../hooks/useDataAge.js';
import { useServerTimeValue } from '../../hooks/useServerTime.js';
import { useEarnings } from '../../services/earnings.service.js';

function Chip({ icon, value, caption, ...props }) {
  return (
    <Row gap={6} style={styles.chip} {...props}>
      <Icon name={icon} size={18} />
      <Text variant="strong" style={styles.value}>
        {value}
      </Text>
      {caption && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
    </Row>
  );
}

function ShiftDurationChip({ startedAt }) {
  const duration = useServerTimeValue(
    (nowMs) => formatDuration(nowMs - toEpochMs(startedAt)),
    SECOND_MS,
  );
  return (
    <Chip
      accessible
      icon="time"
      value={duration}
      role="img"
      aria-label={t('home.shift.onlineDuration', { duration })}
    />
  );
}

export function ShiftChips() {
  const navigation = useNavigation();
  const city = useCity();
  const startedAt = useSessionState((state) => state.shift?.startedAt);
  const query = useEarnings('day');
  const dataAge = useDataAge(query);
  return (
    <Row gap={8} style={styles.chips}>
      <Touchable
        style={styles.shrinking}
        onPress={() => navigation.navigate('Earnings', { period: 'day', offset: 0 })}
      >
        <Chip
          icon="wallet"
          value={query.data ? formatMoney(query.data.totals.earnings, city) : NO_DATA}
          caption={dataAge ? t('home.shift.todayWithAge', { dataAge }) : t('home.shift.today')}
        />
      </Touchable>
      {startedAt && <ShiftDurationChip startedAt={startedAt} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap', pointerEvents: 'box-none' },
  shrinking: { flexShrink: 1 },
  // The caption wraps instead.
  value: { flexShrink: 0 },
  chip: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
