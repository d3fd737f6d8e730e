import { t } from '@flagfall/rules/i18n/translate.js';
import { problemReportSchema } from '@flagfall/rules/schemas/trips.js';
import { useEffect } from 'react';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { TextField } from '../../components/forms/TextField.js';
import { useSession } from '../../context/SessionContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

// Unsent text outlives the dialog, which closing it or accepting an offer unmounts.
const draftNotesByTripId = new Map();

export function ProblemDialog({ trip: { id: tripId }, onClose }) {
  const { tripActions } = useSession();
  const form = useSchemaForm({
    schema: problemReportSchema,
    defaultValues: { note: draftNotesByTripId.get(tripId) ?? '' },
    async onSubmit({ note }) {
      await tripActions.reportProblem(tripId, note);
      form.reset({ note: '' });
      onClose();
    },
  });
  const { getValues } = form;
  useEffect(() => {
    return () => draftNotesByTripId.set(tripId, getValues('note'));
  }, [getValues, tripId]);

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t('ride.problem.title')}
      message={t('ride.problem.message')}
      actions={<SubmitButton form={form} title={t('ride.problem.submit')} />}
    >
      <TextField form={form} name="note" label={t('ride.problem.note')} multiline />
    </Dialog>
  );
}

export function ProblemReport({ tripId }) {
  const dialog = useDisclosure();
  return (
    <>
      <Button isTapGuarded variant="quiet" title={t('ride.problem.title')} onPress={dialog.open} />
      {dialog.isOpen && <ProblemDialog trip={{ id: tripId }} onClose={dialog.close} />}
    </>
  );
}
