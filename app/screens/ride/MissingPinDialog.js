import { t } from '@flagfall/rules/i18n/translate.js';
import { MISSING_PIN_NOTE } from '@flagfall/rules/stages.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { useCity, useSession } from '../../context/SessionContext.js';
import { useLinks } from '../../hooks/useLinks.js';

export function MissingPinDialog({ trip, onClose }) {
  const { tripActions } = useSession();
  const { supportPhone } = useCity();
  const links = useLinks();

  function callDispatch() {
    links.callNumber(supportPhone);
    onClose();
  }

  async function messageDispatch() {
    await tripActions.reportProblem(trip.id, MISSING_PIN_NOTE);
    onClose();
  }

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t('ride.missingPin.title')}
      message={t('ride.missingPin.message')}
      actions={
        <>
          {supportPhone && (
            <Button icon="headset" title={t('ride.callDispatch')} onPress={callDispatch} />
          )}
          <Button
            variant="outline"
            title={t('ride.missingPin.messageDispatch')}
            onPress={messageDispatch}
          />
        </>
      }
      closeTitle={t('common.close')}
    />
  );
}
