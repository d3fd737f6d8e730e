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
      title={isPasswordReset ? 'Reset your password' : 'Enter your code'}
      subtitle={`If ${identifier} is a confirmed contact, we’ve sent it a 6-digit code.`}
      footer={<MissingCodeHelp />}
    >
      <CodeField form={form} />
      {isPasswordReset && <PasswordField form={form} label="New password" isNew />}
      <SubmitButton form={form} title={isPasswordReset ? 'Save and sign in' : 'Sign in'} />
      <ResendCodeButton delivery={delivery} recipient={identifier} initialResendAtMs={resendAtMs} />
    </AuthShell>
  );
}
