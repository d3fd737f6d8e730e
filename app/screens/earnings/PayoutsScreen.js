import { t } from '@flagfall/rules/i18n/translate.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { usePayouts } from '../../services/payouts.service.js';
import { PayoutRow } from './PayoutRow.js';

export function PayoutsScreen() {
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('menu.payouts')} />}>
      <PagedList
        query={usePayouts()}
        listName="payouts"
        renderItem={(payout) => <PayoutRow payout={payout} />}
        emptyState={
          <EmptyState
            icon="card-outline"
            title={t('payouts.empty.title')}
            message={t('payouts.empty.message')}
          />
        }
      />
    </Screen>
  );
}
