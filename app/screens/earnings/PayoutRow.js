import { formatMoney } from '@flagfall/rules/money.js';
import { Badge } from '../../components/Badge.js';
import { ListRow } from '../../components/ListRow.js';
import { useCity } from '../../context/SessionContext.js';
import { formatShortDate, toLocalDate } from '../../format/dates.js';
import { formatAccount, formatTransferReference } from '../../format/payouts.js';
import { useToday } from '../../hooks/useToday.js';

const STATE_BADGES = {
  requested: { label: 'Requested', tone: 'warning' },
  processing: { label: 'Processing', tone: 'warning' },
  paid: { label: 'Paid', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
};

export function PayoutRow({ payout }) {
  const city = useCity();
  const isFailed = payout.state === 'failed';
  const date = formatShortDate(toLocalDate(payout.requestedAt, city), useToday());
  const summary = `${date} · ${isFailed ? 'Returned to your balance' : formatAccount(payout)}`;
  return (
    <ListRow
      icon={isFailed ? 'arrow-undo' : 'arrow-up'}
      title={formatMoney(payout.amount, city)}
      subtitle={[summary, formatTransferReference(payout)].filter(Boolean).join('\n')}
    >
      <Badge {...STATE_BADGES[payout.state]} />
    </ListRow>
  );
}
