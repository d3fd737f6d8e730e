import { problemReportSchema } from '@flagfall/rules/schemas/trips.js';
import { useEffect } from 'react';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { TextField } from '../../components/forms/TextField.js';
import { useSession } from '../../context/SessionContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

// Accepting an offer unmounts the screen, so unsent text is kept outside of it.
const draftNotesByTripId = new Map();

/** The "Report a problem" button and its dialog, which keeps its text when it is closed. */
export function ProblemReport({ tripId }) {
  const { tripActions, showNotice } = useSession();
  const dialog = useDisclosure();
  const form = useSchemaForm({
    schema: problemReportSchema,
    defaultValues: { note: draftNotesByTripId.get(tripId) ?? '' },
    async onSubmit({ note }) {
      await tripActions.reportProblem(tripId, note);
      form.reset({ note: '' });
      dialog.close();
      showNotice('Reported. Dispatch will answer in your inbox.', 'good');
    },
  });
  const { getValues } = form;
  useEffect(() => {
    return () => draftNotesByTripId.set(tripId, getValues('note'));
  }, [getValues, tripId]);

  return (
    <>
      <Button isTapGuarded variant="quiet" title="Report a problem" onPress={dialog.open} />
      <Dialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title="Report a problem"
        message="Dispatch sees this with the trip’s route and fare."
        actions={<SubmitButton form={form} title="Send report" />}
      >
        <TextField form={form} name="note" label="What happened?" multiline />
      </Dialog>
    </>
  );
}
