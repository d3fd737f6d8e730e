import { t } from '@flagfall/rules/i18n/translate.js';
import { toMinorUnits } from '@flagfall/rules/money.js';
import { createDailyGoalSchema } from '@flagfall/rules/schemas/amounts.js';
import { Dialog } from '../../components/Dialog.js';
import { MutationButton } from '../../components/forms/MutationButton.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { TextField } from '../../components/forms/TextField.js';
import { useCity, useDriver } from '../../context/SessionContext.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { usePreferencesUpdate } from '../../services/profile.service.js';

export function DailyGoalDialog({ onClose }) {
  const city = useCity();
  const { dailyGoal } = useDriver();
  const update = usePreferencesUpdate();
  const removal = usePreferencesUpdate();
  const form = useSchemaForm({
    schema: createDailyGoalSchema(city),
    defaultValues: { dailyGoal: dailyGoal ? String(dailyGoal / toMinorUnits(1, city)) : '' },
    onSubmit: (values) => update.mutateAsync(values).then(onClose),
  });
  const removeGoal = () => removal.mutate({ dailyGoal: null }, { onSuccess: onClose });

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t('home.goal.title')}
      message={t('home.goal.question')}
      actions={
        <>
          <SubmitButton form={form} title={t('home.goal.save')} />
          {dailyGoal && (
            <MutationButton
              mutation={removal}
              variant="outline"
              title={t('home.goal.remove')}
              onPress={removeGoal}
            />
          )}
        </>
      }
    >
      <TextField
        form={form}
        name="dailyGoal"
        label={t('home.goal.amount', { currency: city.currency })}
        icon="flag-outline"
        inputMode="numeric"
      />
    </Dialog>
  );
}
