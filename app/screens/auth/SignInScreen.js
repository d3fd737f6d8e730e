import { t } from '@flagfall/rules/i18n/translate.js';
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
        {t('auth.password.or')}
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
      <Text color="muted">{t('auth.password.newHere')}</Text>
      <Button
        variant="link"
        title={t('auth.createAccount')}
        onPress={() => navigation.replace('Register')}
      />
    </Row>
  );
  return (
    <AuthShell
      title={t('auth.password.title')}
      subtitle={t('auth.password.subtitle')}
      footer={footer}
    >
      <TextField
        form={form}
        name="identifier"
        nextName="password"
        label={t('auth.password.identifier')}
        icon="person-outline"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
      />
      <Column>
        <PasswordField form={form} />
        <Button
          variant="link"
          title={t('auth.password.forgot')}
          isDisabled={codeRequest.isPending}
          onPress={() => requestCode({ isPasswordReset: true })}
          style={styles.forgotPassword}
        />
        <SubmitButton form={form} title={t('auth.signIn')} />
      </Column>
      <OrDivider />
      <Button
        variant="outline"
        title={isEmailOnly ? t('auth.password.emailCode') : t('auth.password.sendCode')}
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
