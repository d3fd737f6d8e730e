import { formatMoney } from '@flagfall/rules/money.js';
import { DetailLine } from '../../components/DetailLine.js';
import { Column, Divider } from '../../components/Layout.js';
import { LoadFailureBanner } from '../../components/QueryState.js';
import { SupportRow } from '../../components/SupportRow.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { useDebt } from '../../services/earnings.service.js';

const CAUSE_LABELS = {
  cash_commission: 'Commission on cash trips',
  unpaid_commission: 'Commission on unpaid trips',
  correction: 'Bills lowered by dispatch',
  bonus: 'Bonuses taken back',
  adjustment: 'Adjustments by dispatch',
  earlier: 'From your earlier balance',
};

/** What a negative balance consists of, and how to settle it. */
export function DebtDetails() {
  const city = useCity();
  const query = useDebt();
  return (
    <Column gap={8}>
      {query.data?.causes.map(({ cause, amount }) => (
        <DetailLine key={cause} label={CAUSE_LABELS[cause]} value={formatMoney(amount, city)} />
      ))}
      <LoadFailureBanner query={query} message="We couldn’t load what you owe this for." />
      <Text variant="caption" color="muted">
        Online fares pay it back. To settle it now or to question it, contact dispatch.
      </Text>
      {city.supportPhone && (
        <>
          <Divider />
          <SupportRow title="Call dispatch" phone={city.supportPhone} />
        </>
      )}
    </Column>
  );
}
