import { t } from '@flagfall/rules/i18n/translate.js';
import { codeSignInSchema, passwordResetSchema } from '@flagfall/rules/schemas/accounts.js';
import { CodeField, ResendCodeButton } from '../../components/forms/CodeField.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { PasswordField } from '../../components/forms/TextField.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import {
  useCodeRequest,
  useSignInWithNewPassword,
  useSignIn,
} from '../../services/auth.service.js';
import { AuthShell } from './AuthShell.js';
import { MissingCodeHelp } from './MissingCodeHelp.js';

export function CodeSignInScreen({ route }) {
  const { identifier, isPasswordReset, resendAtMs } = route.params;
  const signIn = useSignIn();
  const passwordReset = useSignInWithNewPassword();
  const delivery = useCodeRequest();
  const form = useSchemaForm({
    schema: isPasswordReset ? passwordResetSchema : codeSignInSchema,
    defaultValues: { identifier, code: '', password: '' },
    onSubmit: isPasswordReset ? passwordReset.mutateAsync : signIn.mutateAsync,
  });

  return (
    <AuthShell
      title={isPasswordReset ? t('auth.code.resetTitle') : t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { identifier })}
      footer={<MissingCodeHelp />}
    >
      <CodeField form={form} />
      {isPasswordReset && <PasswordField form={form} label={t('auth.code.newPassword')} isNew />}
      <SubmitButton
        form={form}
        title={isPasswordReset ? t('auth.code.saveAndSignIn') : t('auth.signIn')}
      />
      <ResendCodeButton delivery={delivery} recipient={identifier} initialResendAtMs={resendAtMs} />
    </AuthShell>
  );
}
