import { t } from '@flagfall/rules/i18n/translate.js';
import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryPlaceholder } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useCities, useRegistration } from '../../services/auth.service.js';
import { DocumentsStep, PersonalStep, VehicleStep } from './steps.js';
import { listRefusedFields } from './stepValidation.js';
import { useRegistrationDraft } from './useRegistrationDraft.js';

const STEPS = [
  { section: 'personal', Step: PersonalStep },
  { section: 'vehicle', Step: VehicleStep },
  { section: 'documents', Step: DocumentsStep },
];

function RegistrationSteps({ network, draft, updateSection }) {
  const { mutate: register, error, variables, isPending } = useRegistration();
  const [stepIndex, setStepIndex] = useState(0);
  const [progress, setProgress] = useState(0);
  const refusedFields = useMemo(() => listRefusedFields(error, variables), [error, variables]);
  usePreventRemove(stepIndex > 0, () => {
    // An edit made during the upload would not be part of the account.
    if (!isPending) setStepIndex(stepIndex - 1);
  });

  function returnToRefusedStep(refusal, submission) {
    const fields = listRefusedFields(refusal, submission);
    const refusedIndex = STEPS.findIndex(({ section }) =>
      fields.some(({ name }) => name in draft[section]),
    );
    if (refusedIndex >= 0) setStepIndex(refusedIndex);
  }

  function submitRegistration() {
    const profile = { ...draft.personal, vehicle: draft.vehicle };
    register(
      { profile, documents: draft.documents, onProgress: setProgress },
      { onError: returnToRefusedStep },
    );
  }

  const { section, Step } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  return (
    <Step
      position={{ stepIndex, stepCount: STEPS.length }}
      network={network}
      values={draft[section]}
      refusedFields={refusedFields}
      submission={{ error, isPending, progress }}
      onChange={(values) => updateSection(section, values)}
      onNext={isLastStep ? submitRegistration : () => setStepIndex(stepIndex + 1)}
    />
  );
}

export function RegisterScreen() {
  const citiesQuery = useCities();
  const [draft, updateSection] = useRegistrationDraft();
  const cityCount = citiesQuery.data?.cities.length;
  if (draft && cityCount > 0) {
    return (
      <RegistrationSteps network={citiesQuery.data} draft={draft} updateSection={updateSection} />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('onboarding.createAccount')} />}>
      {cityCount === 0 ? (
        <EmptyState
          icon="business-outline"
          title={t('onboarding.closed.title')}
          message={t('onboarding.closed.message')}
          actionTitle={t('common.retry')}
          onAction={citiesQuery.refetch}
        />
      ) : (
        <QueryPlaceholder query={citiesQuery} />
      )}
    </Screen>
  );
}
