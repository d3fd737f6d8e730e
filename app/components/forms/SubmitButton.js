import { useFormState } from 'react-hook-form';
import { Button } from '../Button.js';
import { Column } from '../Layout.js';
import { ErrorText } from './ErrorText.js';

/** Submits `form`, and shows above itself an error that belongs to no field. */
export function SubmitButton({ form, ...props }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <Column gap={8}>
      <ErrorText message={errors.root?.message} />
      <Button isLoading={isSubmitting} onPress={form.submit} {...props} />
    </Column>
  );
}
