import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { Badge } from '../../components/Badge.js';
import { ListRow } from '../../components/ListRow.js';
import { useCity } from '../../context/SessionContext.js';
import { formatShortDate, toLocalDate } from '../../format/dates.js';
import { formatAccount, formatTransferReference } from '../../format/payouts.js';
import { useToday } from '../../hooks/useToday.js';

const STATE_BADGES = {
  requested: { getLabel: () => t('payouts.states.requested'), tone: 'warning' },
  processing: { getLabel: () => t('payouts.states.processing'), tone: 'warning' },
  paid: { getLabel: () => t('payouts.states.paid'), tone: 'good' },
  failed: { getLabel: () => t('payouts.states.failed'), tone: 'bad' },
};

export function PayoutRow({ payout }) {
  const city = useCity();
  const { getLabel, tone } = STATE_BADGES[payout.state];
  const isFailed = payout.state === 'failed';
  const date = formatShortDate(toLocalDate(payout.requestedAt, city), useToday());
  const summary = `${date} · ${isFailed ? t('payouts.returned') : formatAccount(payout)}`;
  return (
    <ListRow
      icon={isFailed ? 'arrow-undo' : 'arrow-up'}
      title={formatMoney(payout.amount, city)}
      subtitle={[summary, formatTransferReference(payout)].filter(Boolean).join('\n')}
    >
      <Badge label={getLabel()} tone={tone} />
    </ListRow>
  );
}
