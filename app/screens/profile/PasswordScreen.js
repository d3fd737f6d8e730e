import { passwordChangeSchema } from '@flagfall/rules/schemas/accounts.js';
import { FormScreen } from '../../components/forms/FormScreen.js';
import { PasswordField } from '../../components/forms/TextField.js';
import { useFinishEditing } from '../../hooks/useFinishEditing.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { usePasswordChange } from '../../services/profile.service.js';

export function PasswordScreen() {
  const change = usePasswordChange();
  const finishEditing = useFinishEditing('Your password is changed.');
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { password: '', newPassword: '' },
    onSubmit: (passwords) => change.mutateAsync(passwords).then(finishEditing),
  });
  return (
    <FormScreen form={form} title="Password" submitTitle="Change password">
      <PasswordField form={form} label="Current password" nextName="newPassword" />
      <PasswordField form={form} name="newPassword" label="New password" isNew />
    </FormScreen>
  );
}
