import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { QueryPlaceholder } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { getErrorMessage } from '../../format/errors.js';
import { useCities, useRegistration } from '../../services/auth.service.js';
import { StepBanner } from './StepBanner.js';
import { DocumentsStep, PersonalStep, VehicleStep } from './steps.js';
import { useRegistrationDraft } from './useRegistrationDraft.js';

const STEPS = [
  { section: 'personal', Step: PersonalStep },
  { section: 'vehicle', Step: VehicleStep },
  { section: 'documents', Step: DocumentsStep },
];

/** Groups a refusal's field errors by the section of the draft that they concern. */
function groupErrorsBySection(error) {
  const errors = {};
  for (const [path, message] of Object.entries(error?.details?.fields ?? {})) {
    const [field, parent] = path.split('.').reverse();
    const section = DOCUMENT_TYPES.includes(field) ? 'documents' : (parent ?? 'personal');
    errors[section] = { ...errors[section], [field]: message };
  }
  return errors;
}

export function RegisterScreen() {
  const citiesQuery = useCities();
  const registration = useRegistration();
  const [draft, updateSection] = useRegistrationDraft();
  const [stepIndex, setStepIndex] = useState(0);
  const [progress, setProgress] = useState(0);
  const { error, isPending } = registration;
  const serverErrors = useMemo(() => groupErrorsBySection(error), [error]);
  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  if (!citiesQuery.data || !draft) {
    return (
      <Screen header={<ScreenHeader title="Create account" />}>
        <QueryPlaceholder query={citiesQuery} />
      </Screen>
    );
  }

  function returnToRefusedStep(refusal) {
    const errors = groupErrorsBySection(refusal);
    const refusedIndex = STEPS.findIndex(({ section }) => errors[section]);
    if (refusedIndex >= 0) setStepIndex(refusedIndex);
  }

  function submitRegistration() {
    const profile = { ...draft.personal, vehicle: draft.vehicle };
    registration.mutate(
      { profile, documents: draft.documents, onProgress: setProgress },
      { onError: returnToRefusedStep },
    );
  }

  const { section, Step } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  function handleChange(values) {
    if (error) registration.reset();
    updateSection(section, values);
  }

  return (
    <Step
      banner={<StepBanner stepIndex={stepIndex} stepCount={STEPS.length} />}
      network={citiesQuery.data}
      values={draft[section]}
      serverErrors={serverErrors[section]}
      submission={{
        isPending,
        progress,
        errorMessage: error && !error.details?.fields && getErrorMessage(error),
      }}
      onChange={handleChange}
      onNext={isLastStep ? submitRegistration : () => setStepIndex(stepIndex + 1)}
    />
  );
}
