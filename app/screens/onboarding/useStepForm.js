import { useEffect, useEffectEvent, useMemo } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { checkStep, excludeRefusedValues } from './stepValidation.js';

/** The form of one registration step, which reports each edit. `baseSchema` must be memoised. */
export function useStepForm(baseSchema, { values, refusedFields, onChange, onNext }) {
  const schema = useMemo(
    () => excludeRefusedValues(baseSchema, refusedFields),
    [baseSchema, refusedFields],
  );
  const form = useSchemaForm({ schema, defaultValues: values, onSubmit: onNext });
  const { getValues, subscribe, trigger } = form;
  const reportChange = useEffectEvent(onChange);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: (state) => reportChange({ ...state.values }),
      }),
    [subscribe],
  );

  // Shows the errors of a restored draft, of a refusal, and of a phone number in a new country.
  useEffect(() => {
    const filledNames = Object.keys(schema.shape).filter((name) => getValues(name));
    trigger(filledNames, { shouldFocus: true });
  }, [getValues, schema, trigger]);

  return { form, check: checkStep(schema, values) };
}
