import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import {
  createPersonalDetailsSchema,
  createVehicleSchema,
} from '@flagfall/rules/schemas/accounts.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import * as z from 'zod';
import { Button } from '../../components/Button.js';
import { DocumentPicker } from '../../components/documents/DocumentPicker.js';
import { UploadProgress } from '../../components/documents/UploadProgress.js';
import { ErrorText } from '../../components/forms/ErrorText.js';
import { ContactFields, VehicleFields } from '../../components/forms/ProfileFields.js';
import { PasswordField } from '../../components/forms/TextField.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { PrivacyPolicyLink } from '../../components/PrivacyPolicyLink.js';
import { Text } from '../../components/Text.js';
import { getErrorMessage } from '../../format/errors.js';
import { CityField } from './CityField.js';
import { StepShell } from './StepShell.js';
import { checkStep, excludeRefusedValues } from './stepValidation.js';
import { useStepForm } from './useStepForm.js';

const documentsSchema = z.object(
  Object.fromEntries(DOCUMENT_TYPES.map((type) => [type, z.object({ uri: z.string() })])),
);

export function PersonalStep({ position, network, submission, ...step }) {
  const navigation = useNavigation();
  const { cities, isSmsEnabled } = network;
  const values = cities.length === 1 ? { ...step.values, city: cities[0].id } : step.values;
  const [isRestored] = useState(Boolean(values.fullName) && !values.password);
  const country = cities.find(({ id }) => id === values.city)?.country;
  const schema = useMemo(
    () => createPersonalDetailsSchema({ country, isSmsEnabled }),
    [country, isSmsEnabled],
  );
  const { form, check } = useStepForm(schema, { ...step, values });

  const footer = submission.error?.code === 'contact_taken' && (
    <Button
      variant="link"
      title={t('onboarding.personal.goToSignIn')}
      onPress={() => navigation.replace('SignIn')}
    />
  );
  return (
    <StepShell
      position={position}
      check={check}
      title={t('onboarding.personal.title')}
      subtitle={isRestored ? t('onboarding.personal.restored') : t('onboarding.personal.subtitle')}
      footer={footer}
      buttonProps={{ onPress: form.submit }}
    >
      <CityField form={form} cities={cities} />
      <ContactFields form={form} isSmsEnabled={isSmsEnabled} nextName="password" />
      <PasswordField form={form} isNew />
    </StepShell>
  );
}

export function VehicleStep({ position, ...step }) {
  const [schema] = useState(() => createVehicleSchema(new Date().getFullYear()));
  const { form, check } = useStepForm(schema, step);
  return (
    <StepShell
      position={position}
      check={check}
      title={t('onboarding.vehicle.title')}
      subtitle={t('onboarding.vehicle.subtitle')}
      buttonProps={{ onPress: form.submit }}
    >
      <VehicleFields form={form} />
    </StepShell>
  );
}

export function DocumentsStep({ position, values, refusedFields, submission, onChange, onNext }) {
  const { error, isPending, progress } = submission;
  const isRetry = Boolean(error) && refusedFields.length === 0;
  const footer = (
    <>
      {isRetry && <ErrorText message={getErrorMessage(error)} />}
      {isPending && <UploadProgress ratio={progress} />}
    </>
  );
  return (
    <StepShell
      position={position}
      check={checkStep(excludeRefusedValues(documentsSchema, refusedFields), values)}
      title={t('onboarding.documents.title')}
      subtitle={t('onboarding.documents.subtitle')}
      footer={footer}
      buttonProps={{
        title: isRetry ? t('common.retry') : t('profile.submitForReview'),
        isLoading: isPending,
        onPress: onNext,
      }}
    >
      {DOCUMENT_TYPES.map((type) => (
        <DocumentPicker
          key={type}
          type={type}
          file={values[type]}
          errorMessage={refusedFields.find(({ value }) => value === values[type])?.message}
          isDisabled={isPending}
          onChange={(file) => onChange({ [type]: file })}
        />
      ))}
      <Row gap={8}>
        <Icon name="lock-closed" size={16} color="muted" />
        <Text variant="caption" color="muted">
          {t('onboarding.documents.privacy')}
        </Text>
      </Row>
      <PrivacyPolicyLink />
    </StepShell>
  );
}
