import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { getFirstName } from '@flagfall/rules/names.js';
import { getCashDue, needsCashConfirmation } from '@flagfall/rules/stages.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { StageButton } from '../../components/StageButton.js';
import { Text } from '../../components/Text.js';
import { useCity, useSession, useSessionState } from '../../context/SessionContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';

export function CashConfirmationButton({ trip }) {
  const { confirmCash } = useSession().tripActions;
  return (
    <StageButton
      title={t('ride.collection.confirm', { amount: formatMoney(getCashDue(trip), useCity()) })}
      onPress={confirmCash}
    />
  );
}

/** Repeats the cash that is due, for a sheet that covers the trip's summary. */
export function CashReminder() {
  const { confirmCash } = useSession().tripActions;
  const city = useCity();
  const trip = useSessionState((state) => state.trip);
  if (!trip || !needsCashConfirmation(trip)) return null;
  return (
    <Banner
      icon="cash"
      message={t('ride.collection.reminder', {
        amount: formatMoney(getCashDue(trip), city),
        name: getFirstName(trip.passengerName),
      })}
      actionTitle={t('ride.collection.confirmReminder')}
      onAction={confirmCash}
    />
  );
}

export function UnpaidReport({ trip }) {
  const { reportUnpaid } = useSession().tripActions;
  const city = useCity();
  const dialog = useDisclosure();
  return (
    <>
      <Button isTapGuarded variant="quiet" title={t('ride.unpaid.open')} onPress={dialog.open} />
      <Dialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('ride.unpaid.title')}
        message={t('ride.unpaid.message')}
        actions={<Button variant="danger" title={t('ride.unpaid.submit')} onPress={reportUnpaid} />}
      >
        {trip.commission > 0 && (
          <Text>{t('bill.settlement.unpaid', { amount: formatMoney(trip.commission, city) })}</Text>
        )}
      </Dialog>
    </>
  );
}
