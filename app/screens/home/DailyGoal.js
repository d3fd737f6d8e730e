import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { sizes } from '../../constants/theme.js';
import { useCity, useDriver } from '../../context/SessionContext.js';
import { NO_DATA } from '../../format/units.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useEarnings } from '../../services/earnings.service.js';
import { DailyGoalDialog } from './DailyGoalDialog.js';

export function DailyGoal() {
  const city = useCity();
  const { dailyGoal } = useDriver();
  const earnings = useEarnings('day').data?.totals.earnings;
  const dialog = useDisclosure();
  const ratio = dailyGoal ? (earnings ?? 0) / dailyGoal : 0;
  const earned = earnings === undefined ? NO_DATA : formatMoney(earnings, city);
  return (
    <>
      <Touchable onPress={dialog.open} style={styles.goal}>
        <Row isSpread gap={2} style={styles.labels}>
          <Text variant="caption" color="muted">
            {ratio >= 1 ? t('home.goal.reached') : t('home.goal.title')}
          </Text>
          <Text variant="label" color={dailyGoal ? 'text' : 'amber'}>
            {dailyGoal
              ? t('home.goal.progress', { earned, goal: formatMoney(dailyGoal, city) })
              : t('home.goal.set')}
          </Text>
        </Row>
        <ProgressBar ratio={ratio} color={ratio >= 1 ? 'good' : 'amber'} />
      </Touchable>
      {dialog.isOpen && <DailyGoalDialog onClose={dialog.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  goal: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: 8, marginTop: -6 },
  labels: { flexWrap: 'wrap' },
});
