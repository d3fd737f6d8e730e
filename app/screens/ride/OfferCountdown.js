import { t } from '@flagfall/rules/i18n/translate.js';
import { OFFER_DURATION_MS } from '@flagfall/rules/stages.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/Text.js';
import { colors } from '../../constants/theme.js';
import { useSecondsUntil } from '../../hooks/useServerTime.js';

const SIZE = 68;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 31, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const TOTAL_SECONDS = OFFER_DURATION_MS / 1000;
const URGENT_SECONDS = 5;

export function OfferCountdown({ expiresAt }) {
  const secondsLeft = Math.min(TOTAL_SECONDS, useSecondsUntil(expiresAt));
  return (
    <View
      accessible
      role="timer"
      aria-label={t('offer.secondsLeft', { count: secondsLeft })}
      style={styles.countdown}
    >
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors.divider} />
        <Circle
          {...RING}
          stroke={secondsLeft <= URGENT_SECONDS ? colors.bad : colors.amber}
          strokeLinecap="round"
          strokeDasharray={`${(CIRCUMFERENCE * secondsLeft) / TOTAL_SECONDS} ${CIRCUMFERENCE}`}
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
      </Svg>
      <Text variant="heading" style={styles.seconds}>
        {secondsLeft}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
  seconds: { fontVariant: ['tabular-nums'] },
});
