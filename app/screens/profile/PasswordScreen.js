import { t } from '@flagfall/rules/i18n/translate.js';
import { passwordChangeSchema } from '@flagfall/rules/schemas/accounts.js';
import { FormScreen } from '../../components/forms/FormScreen.js';
import { PasswordField } from '../../components/forms/TextField.js';
import { useFinishEditing } from '../../hooks/useFinishEditing.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { usePasswordChange } from '../../services/profile.service.js';

export function PasswordScreen() {
  const change = usePasswordChange();
  const finishEditing = useFinishEditing(t('profile.password.changed'));
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { password: '', newPassword: '' },
    onSubmit: (passwords) => change.mutateAsync(passwords).then(finishEditing),
  });
  return (
    <FormScreen form={form} title={t('common.password')} submitTitle={t('profile.password.change')}>
      <PasswordField form={form} label={t('profile.password.current')} nextName="newPassword" />
      <PasswordField form={form} name="newPassword" label={t('profile.password.new')} isNew />
    </FormScreen>
  );
}
