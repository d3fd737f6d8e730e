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
      title="Change the destination"
      message={
        trip.fixedFare
          ? 'Tell the passenger that the meter replaces the fixed fare, from the start of the trip.'
          : 'The meter keeps running. Your maps app can find the way.'
      }
      actions={<SubmitButton form={form} title="Save destination" />}
    >
      <TextField autoFocus form={form} name="address" label="New address or place" />
    </Dialog>
  );
}
