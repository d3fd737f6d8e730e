import { passwordSignInSchema } from '@flagfall/rules/schemas/accounts.js';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { PasswordField, TextField } from '../../components/forms/TextField.js';
import { Column, Divider, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { showFormError, useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useCities, useCodeRequest, useSignIn } from '../../services/auth.service.js';
import { AuthShell } from './AuthShell.js';

function OrDivider() {
  const line = (
    <Column isFlexible>
      <Divider />
    </Column>
  );
  return (
    <Row>
      {line}
      <Text variant="caption" color="muted">
        or
      </Text>
      {line}
    </Row>
  );
}

export function SignInScreen({ navigation }) {
  const signIn = useSignIn();
  const codeRequest = useCodeRequest();
  const isEmailOnly = useCities().data?.isSmsEnabled === false;
  const form = useSchemaForm({
    schema: passwordSignInSchema,
    defaultValues: { identifier: '', password: '' },
    onSubmit: signIn.mutateAsync,
  });

  async function requestCode({ isPasswordReset }) {
    form.clearErrors();
    if (!(await form.trigger('identifier', { shouldFocus: true }))) return;
    const identifier = form.getValues('identifier').trim();
    codeRequest.mutate(identifier, {
      onSuccess: (resendAtMs) =>
        navigation.navigate('CodeSignIn', { identifier, isPasswordReset, resendAtMs }),
      onError: (error) => showFormError(form, error),
    });
  }

  const footer = (
    <Row gap={5} style={styles.footer}>
      <Text color="muted">New here?</Text>
      <Button
        variant="link"
        title="Create account"
        onPress={() => navigation.replace('Register')}
      />
    </Row>
  );
  return (
    <AuthShell title="Welcome back" subtitle="Sign in to start your shift." footer={footer}>
      <TextField
        form={form}
        name="identifier"
        nextName="password"
        label="Phone or email"
        icon="person-outline"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
      />
      <Column>
        <PasswordField form={form} />
        <Button
          variant="link"
          title="Forgot password?"
          isDisabled={codeRequest.isPending}
          onPress={() => requestCode({ isPasswordReset: true })}
          style={styles.forgotPassword}
        />
        <SubmitButton form={form} title="Sign in" />
      </Column>
      <OrDivider />
      <Button
        variant="outline"
        title={`${isEmailOnly ? 'Email' : 'Send'} me a one-time code`}
        isLoading={codeRequest.isPending}
        onPress={() => requestCode({ isPasswordReset: false })}
      />
    </AuthShell>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: 2 },
  footer: { justifyContent: 'center' },
});
