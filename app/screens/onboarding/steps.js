import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import {
  createPersonalDetailsSchema,
  createVehicleSchema,
} from '@flagfall/rules/schemas/accounts.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { DocumentPicker } from '../../components/documents/DocumentPicker.js';
import { UploadProgress } from '../../components/documents/UploadProgress.js';
import { ErrorText } from '../../components/forms/ErrorText.js';
import { ContactFields, VehicleFields } from '../../components/forms/ProfileFields.js';
import { PasswordField } from '../../components/forms/TextField.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { AuthShell } from '../auth/AuthShell.js';
import { CityField } from './CityField.js';
import { useStepForm } from './useStepForm.js';

function StepButton({ isValid, requirement = 'Fill in every field to continue.', ...props }) {
  return (
    <>
      {!isValid && (
        <Text variant="caption" color="muted" align="center">
          {requirement}
        </Text>
      )}
      <Button title="Next" isDisabled={!isValid} {...props} />
    </>
  );
}

export function PersonalStep({ banner, network, ...step }) {
  const { cities, isSmsEnabled } = network;
  const values = cities.length === 1 ? { ...step.values, city: cities[0].id } : step.values;
  const country = cities.find(({ id }) => id === values.city)?.country;
  const { form, isValid } = useStepForm(createPersonalDetailsSchema({ country, isSmsEnabled }), {
    ...step,
    values,
  });
  return (
    <AuthShell
      banner={banner}
      title="About you"
      subtitle="Use the name on your driving licence."
      footer={<StepButton isValid={isValid} onPress={form.submit} />}
    >
      <CityField form={form} cities={cities} />
      <ContactFields form={form} isSmsEnabled={isSmsEnabled} nextName="password" />
      <PasswordField form={form} isNew />
    </AuthShell>
  );
}

export function VehicleStep({ banner, ...step }) {
  const [schema] = useState(() => createVehicleSchema(new Date().getFullYear()));
  const { form, isValid } = useStepForm(schema, step);
  return (
    <AuthShell
      banner={banner}
      title="Your vehicle"
      subtitle="As it appears on its registration."
      footer={<StepButton isValid={isValid} onPress={form.submit} />}
    >
      <VehicleFields form={form} />
    </AuthShell>
  );
}

export function DocumentsStep({ banner, values, serverErrors, submission, onChange, onNext }) {
  const footer = (
    <>
      <ErrorText message={submission.errorMessage} />
      {submission.isPending && <UploadProgress ratio={submission.progress} />}
      <StepButton
        title={submission.errorMessage ? 'Retry' : 'Submit for review'}
        requirement="Add all three to continue."
        isValid={DOCUMENT_TYPES.every((type) => values[type])}
        isLoading={submission.isPending}
        onPress={onNext}
      />
    </>
  );
  return (
    <AuthShell
      banner={banner}
      title="Your documents"
      subtitle="JPEG, PNG or PDF, up to 10 MB each."
      footer={footer}
    >
      {DOCUMENT_TYPES.map((type) => (
        <DocumentPicker
          key={type}
          type={type}
          file={values[type]}
          errorMessage={serverErrors?.[type]}
          onChange={(file) => onChange({ [type]: file })}
        />
      ))}
      <Row gap={8}>
        <Icon name="lock-closed" size={16} color="muted" />
        <Text variant="caption" color="muted">
          Only the network’s review team sees these.
        </Text>
      </Row>
    </AuthShell>
  );
}
