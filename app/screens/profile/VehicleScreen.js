import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import { createVehicleSchema } from '@flagfall/rules/schemas/accounts.js';
import { useState } from 'react';
import { Banner } from '../../components/Banner.js';
import { DocumentPicker } from '../../components/documents/DocumentPicker.js';
import { UploadProgress } from '../../components/documents/UploadProgress.js';
import { FormScreen } from '../../components/forms/FormScreen.js';
import { VehicleFields } from '../../components/forms/ProfileFields.js';
import { useSessionState } from '../../context/SessionContext.js';
import { useFinishEditing } from '../../hooks/useFinishEditing.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToday } from '../../hooks/useToday.js';
import { useVehicleChange } from '../../services/profile.service.js';

export function VehicleScreen() {
  const { make, model, year, colour, plate, seats } = useSessionState((state) => state.vehicle);
  const change = useVehicleChange();
  const finishEditing = useFinishEditing('Your vehicle is in review.');
  const [registration, setRegistration] = useState(null);
  const [progress, setProgress] = useState(0);
  const form = useSchemaForm({
    schema: createVehicleSchema(Number(useToday().slice(0, 4))),
    defaultValues: { make, model, colour, plate, year: String(year), seats: String(seats) },
    async onSubmit(vehicle) {
      if (!registration) {
        throw createFieldRefusal(
          'invalid_file',
          'registration',
          'Add this vehicle’s registration.',
        );
      }
      await change.mutateAsync({ vehicle, registration, onProgress: setProgress });
      finishEditing();
    },
  });

  return (
    <FormScreen form={form} title="Vehicle" submitTitle="Submit for review">
      <Banner
        icon="information-circle"
        tone="neutral"
        message="A change goes back to review, and you can’t go online until it’s approved."
      />
      <VehicleFields form={form} />
      <DocumentPicker type="registration" file={registration} onChange={setRegistration} />
      {change.isPending && <UploadProgress ratio={progress} />}
    </FormScreen>
  );
}
