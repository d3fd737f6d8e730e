import { IconButton } from '../../components/IconButton.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useRuntime } from '../../context/RuntimeContext.js';
import { getErrorMessage } from '../../format/errors.js';
import { useEarnings, useStatementSharing } from '../../services/earnings.service.js';
import { EarningsChart } from './EarningsChart.js';
import { PayoutBalance } from './PayoutBalance.js';
import { PeriodFigures, PeriodTotal } from './PeriodTotal.js';
import { RecentPayouts } from './RecentPayouts.js';

const PERIOD_OPTIONS = [
  { value: 'day', label: 'Today' },
  { value: 'week', label: 'This week' },
  { value: 'month', label: 'This month' },
];

function StatementButton({ period }) {
  const { showNotice } = useRuntime();
  const sharing = useStatementSharing();
  const shareStatement = () =>
    sharing.mutate(period, { onError: (error) => showNotice(getErrorMessage(error)) });
  return (
    <IconButton
      icon="download-outline"
      label="Share the statement"
      isDisabled={sharing.isPending}
      onPress={shareStatement}
    />
  );
}

export function EarningsScreen({ navigation, route }) {
  const { period = 'week', offset = 0 } = route.params ?? {};
  const query = useEarnings(period, offset);
  const header = (
    <>
      <ScreenHeader isRoot title="Earnings">
        {query.data && <StatementButton period={query.data.period} />}
      </ScreenHeader>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={(value) => navigation.setParams({ period: value, offset: 0 })}
      />
    </>
  );
  return (
    <Screen isInTabs header={header} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(summary) => (
          <>
            <PeriodTotal
              summary={summary}
              onOffsetChange={(value) => navigation.setParams({ offset: value })}
            />
            {period !== 'day' && summary.totals.earnings > 0 && (
              <EarningsChart key={`${period}${offset}`} days={summary.days} />
            )}
            <PeriodFigures totals={summary.totals} />
            <PayoutBalance summary={summary} />
            <RecentPayouts />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
