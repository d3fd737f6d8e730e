import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { usePayouts } from '../../services/payouts.service.js';
import { PayoutRow } from './PayoutRow.js';

export function PayoutsScreen() {
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Payouts" />}>
      <PagedList
        query={usePayouts()}
        listName="payouts"
        renderItem={(payout) => <PayoutRow payout={payout} />}
        emptyState={
          <EmptyState
            icon="card-outline"
            title="No payouts yet"
            message="Request one from Earnings, and follow it here."
          />
        }
      />
    </Screen>
  );
}
