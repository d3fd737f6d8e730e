import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { DetailLine } from '../../components/DetailLine.js';
import { Column, Divider } from '../../components/Layout.js';
import { LoadFailureBanner } from '../../components/QueryState.js';
import { SupportRow } from '../../components/SupportRow.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { useDebt } from '../../services/earnings.service.js';

const CAUSE_LABELS = {
  cash_commission: () => t('earnings.debt.cashCommission'),
  unpaid_commission: () => t('earnings.debt.unpaidCommission'),
  correction: () => t('earnings.debt.correction'),
  bonus: () => t('earnings.debt.bonus'),
  adjustment: () => t('earnings.debt.adjustment'),
  earlier: () => t('earnings.debt.earlier'),
};

/** What a negative balance consists of, and how to settle it. */
export function DebtDetails() {
  const city = useCity();
  const query = useDebt();
  return (
    <Column gap={8}>
      {query.data?.causes.map(({ cause, amount }) => (
        <DetailLine key={cause} label={CAUSE_LABELS[cause]()} value={formatMoney(amount, city)} />
      ))}
      <LoadFailureBanner query={query} message={t('earnings.debt.loadFailed')} />
      <Text variant="caption" color="muted">
        {t('earnings.debt.explanation')}
      </Text>
      {city.supportPhone && (
        <>
          <Divider />
          <SupportRow title={t('earnings.debt.callDispatch')} phone={city.supportPhone} />
        </>
      )}
    </Column>
  );
}
