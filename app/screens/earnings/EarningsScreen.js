import { t } from '@flagfall/rules/i18n/translate.js';
import { IconButton } from '../../components/IconButton.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useErrorNotice } from '../../hooks/useErrorNotice.js';
import {
  useBrowsedEarnings,
  useEarnings,
  useStatementSharing,
} from '../../services/earnings.service.js';
import { useServerDataRefetch } from '../../services/queryHooks.js';
import { PayoutBalance } from './PayoutBalance.js';
import { PeriodEarnings } from './PeriodEarnings.js';
import { RecentPayouts } from './RecentPayouts.js';
import { YearStatements } from './YearStatements.js';

const listPeriodOptions = () => [
  { value: 'day', label: t('common.today') },
  { value: 'week', label: t('common.thisWeek') },
  { value: 'month', label: t('common.thisMonth') },
];

function StatementButton({ period }) {
  const onError = useErrorNotice();
  const sharing = useStatementSharing();
  const shareStatement = () => sharing.mutate(period, { onError });
  return (
    <IconButton
      icon="download-outline"
      label={t('earnings.statement.share')}
      isDisabled={!period || sharing.isPending}
      onPress={shareStatement}
    />
  );
}

export function EarningsScreen({ navigation, route }) {
  const { period = 'week', offset = 0 } = route.params ?? {};
  const periodQuery = useBrowsedEarnings(period, offset);
  // The balance does not depend on the period, so it stays when a period fails to load.
  const balanceQuery = useEarnings('day');
  const refetchServerData = useServerDataRefetch();
  const header = (
    <>
      <ScreenHeader isRoot title={t('menu.tabs.earnings')}>
        <StatementButton period={periodQuery.isPlaceholderData ? null : periodQuery.data?.period} />
      </ScreenHeader>
      <SegmentedControl
        label={t('earnings.period.label')}
        options={listPeriodOptions()}
        value={offset === 0 ? period : null}
        onChange={(value) => navigation.setParams({ period: value, offset: 0 })}
      />
    </>
  );
  return (
    <Screen isInTabs header={header} onRefresh={refetchServerData}>
      <QueryState query={balanceQuery} showsAge={false}>
        {() => (
          <>
            <PeriodEarnings
              query={periodQuery}
              unit={period}
              offset={offset}
              onOffsetChange={(value) => navigation.setParams({ offset: value })}
            />
            <PayoutBalance query={balanceQuery} />
            <RecentPayouts />
            <YearStatements />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
