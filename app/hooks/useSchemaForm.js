import { getFieldMessages } from '@flagfall/rules/refusals.js';
import { toNestErrors } from '@hookform/resolvers';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../format/errors.js';

/** Shows each of a refusal's `fields` beside its input, and anything else as the form's error. */
export function showFormError(form, error) {
  const fieldErrors = Object.entries(error.details?.fields ?? {});
  const ownErrors = fieldErrors.filter(([name]) => name in form.getValues());
  for (const [name, message] of ownErrors) form.setError(name, { type: 'server', message });
  if (ownErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}

// Metro resolves @hookform/resolvers/zod to CommonJS, which bundles react-hook-form a second time.
function createResolver(schema) {
  return (values, context, options) => {
    const { data, error } = schema.safeParse(values);
    if (!error) return { values: data, errors: {} };
    const errors = Object.entries(getFieldMessages(error)).map(([name, message]) => [
      name,
      { type: 'schema', message },
    ]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}

/** Returns react-hook-form's object with `submit`, which calls `onSubmit` with the parsed values. */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: createResolver(schema), defaultValues, mode: 'onTouched' });
  const isSubmittingRef = useRef(false);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      showFormError(form, error);
    }
  }

  async function submit() {
    // The keyboard's return key stays active while the button shows its spinner.
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await form.handleSubmit(submitValues)();
    isSubmittingRef.current = false;
  }

  return { ...form, submit };
}
