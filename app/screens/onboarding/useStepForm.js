import { useEffect, useEffectEvent } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

/** The form of one registration step: it reports each edit, and opens with the server's errors. */
export function useStepForm(schema, { values, serverErrors, onChange, onNext }) {
  const form = useSchemaForm({ schema, defaultValues: values, onSubmit: onNext });
  const { setError, subscribe } = form;
  const reportChange = useEffectEvent(onChange);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: (state) => reportChange({ ...state.values }),
      }),
    [subscribe],
  );

  useEffect(() => {
    for (const [name, message] of Object.entries(serverErrors ?? {}))
      setError(name, { type: 'server', message });
  }, [serverErrors, setError]);

  return { form, isValid: schema.safeParse(values).success };
}
