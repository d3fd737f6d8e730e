import { t } from '@flagfall/rules/i18n/translate.js';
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

export function VehicleScreen() {
  const driver = useDriver();
  const storedVehicle = useSessionState((state) => state.vehicle);
  const { make, model, year, colour, plate, seats } = storedVehicle;
  const isRenewal = (vehicle) => isRegistrationRenewal(driver, storedVehicle, vehicle);
  const change = useVehicleChange();
  const finishChange = useFinishEditing(t('profile.vehicle.inReview'));
  const finishRenewal = useFinishEditing(t('profile.vehicle.renewalInReview'));
  const [registration, setRegistration] = useState(null);
  const [progress, setProgress] = useState(0);
  const schema = createVehicleSchema(Number(useToday().slice(0, 4)));
  const form = useSchemaForm({
    schema,
    defaultValues: { make, model, colour, plate, year: String(year), seats: String(seats) },
    async onSubmit(vehicle) {
      if (!registration) {
        throw createFieldRefusal('invalid_file', 'registration', () =>
          t('profile.vehicle.missingRegistration'),
        );
      }
      await change.mutateAsync({ vehicle, registration, onProgress: setProgress });
      if (isRenewal(vehicle)) finishRenewal();
      else finishChange();
    },
  });
  const typedVehicle = useParsedValues(form, schema);

  return (
    <FormScreen
      form={form}
      title={t('profile.vehicle.title')}
      submitTitle={t('profile.submitForReview')}
    >
      <RejectionReason />
      <Banner
        icon="information-circle"
        tone="neutral"
        message={
          isRenewal(typedVehicle)
            ? t('profile.vehicle.renewalHint')
            : t('profile.vehicle.changeHint')
        }
      />
      <VehicleFields form={form} />
      <DocumentPicker type="registration" file={registration} onChange={setRegistration} />
      {change.isPending && <UploadProgress ratio={progress} />}
    </FormScreen>
  );
}
