import { useWatch } from 'react-hook-form';

/** Returns what `form` would submit as it stands. A field that `schema` refuses is undefined. */
export function useParsedValues(form, schema) {
  const values = useWatch({ control: form.control });
  return Object.fromEntries(
    Object.entries(schema.shape).map(([name, field]) => [name, field.safeParse(values[name]).data]),
  );
}
