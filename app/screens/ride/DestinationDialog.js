import { t } from '@flagfall/rules/i18n/translate.js';
import { destinationSchema } from '@flagfall/rules/schemas/trips.js';
import { Dialog } from '../../components/Dialog.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { TextField } from '../../components/forms/TextField.js';
import { useSession } from '../../context/SessionContext.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export function DestinationDialog({ trip, onClose }) {
  const { tripActions } = useSession();
  const form = useSchemaForm({
    schema: destinationSchema,
    defaultValues: { address: '' },
    async onSubmit({ address }) {
      await tripActions.changeDestination(address);
      onClose();
    },
  });
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t('ride.destination.title')}
      message={
        trip.fixedFare
          ? t('ride.destination.fixedFareMessage')
          : t('ride.destination.meteredMessage')
      }
      actions={<SubmitButton form={form} title={t('ride.destination.submit')} />}
    >
      <TextField autoFocus form={form} name="address" label={t('ride.destination.address')} />
    </Dialog>
  );
}
