import { getErrorMessage } from '../../format/errors.js';
import { Button } from '../Button.js';
import { Column } from '../Layout.js';
import { ErrorText } from './ErrorText.js';

/** A button that shows the progress and the error of a react-query `mutation`. */
export function MutationButton({ mutation, ...props }) {
  return (
    <Column gap={8}>
      <ErrorText message={mutation.error && getErrorMessage(mutation.error)} />
      <Button isLoading={mutation.isPending} onPress={mutation.mutate} {...props} />
    </Column>
  );
}
