import { isRegistrationRenewal } from '@flagfall/rules/profileChanges.js';
import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import { createVehicleSchema } from '@flagfall/rules/schemas/accounts.js';
import { useState } from 'react';
import { Banner } from '../../components/Banner.js';
import { DocumentPicker } from '../../components/documents/DocumentPicker.js';
import { UploadProgress } from '../../components/documents/UploadProgress.js';
import { FormScreen } from '../../components/forms/FormScreen.js';
import { VehicleFields } from '../../components/forms/ProfileFields.js';
import { RejectionReason } from '../../components/RejectionReason.js';
import { useDriver, useSessionState } from '../../context/SessionContext.js';
import { useFinishEditing } from '../../hooks/useFinishEditing.js';
import { useParsedValues } from '../../hooks/useParsedValues.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToday } from '../../hooks/useToday.js';
import { useVehicleChange } from '../../services/profile.service.js';

const RENEWAL_HINT =
  'A renewed registration alone doesn’t take you offline. Changing a detail sends you back to review.';
const CHANGE_HINT = 'A change goes back to review, and you can’t go online until it’s approved.';

export function VehicleScreen() {
  const driver = useDriver();
  const storedVehicle = useSessionState((state) => state.vehicle);
  const { make, model, year, colour, plate, seats } = storedVehicle;
  const isRenewal = (vehicle) => isRegistrationRenewal(driver, storedVehicle, vehicle);
  const change = useVehicleChange();
  const finishChange = useFinishEditing('Your vehicle is in review.');
  const finishRenewal = useFinishEditing('Your new registration is in review.');
  const [registration, setRegistration] = useState(null);
  const [progress, setProgress] = useState(0);
  const schema = createVehicleSchema(Number(useToday().slice(0, 4)));
  const form = useSchemaForm({
    schema,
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
      if (isRenewal(vehicle)) finishRenewal();
      else finishChange();
    },
  });
  const typedVehicle = useParsedValues(form, schema);

  return (
    <FormScreen form={form} title="Vehicle" submitTitle="Submit for review">
      <RejectionReason />
      <Banner
        icon="information-circle"
        tone="neutral"
        message={isRenewal(typedVehicle) ? RENEWAL_HINT : CHANGE_HINT}
      />
      <VehicleFields form={form} />
      <DocumentPicker type="registration" file={registration} onChange={setRegistration} />
      {change.isPending && <UploadProgress ratio={progress} />}
    </FormScreen>
  );
}
