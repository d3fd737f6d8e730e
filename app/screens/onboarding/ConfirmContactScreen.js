import { formatPhone } from '@flagfall/rules/contacts.js';
import { contactConfirmationSchema } from '@flagfall/rules/schemas/accounts.js';
import { useEffect } from 'react';
import { Button } from '../../components/Button.js';
import { CodeField, ResendCodeButton } from '../../components/forms/CodeField.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { useDriver } from '../../context/SessionContext.js';
import { useCodeDelivery } from '../../hooks/useCodeDelivery.js';
import { useFinishEditing } from '../../hooks/useFinishEditing.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import {
  useConfirmationCodeRequest,
  useContactConfirmation,
} from '../../services/profile.service.js';
import { AuthShell } from '../auth/AuthShell.js';

export function ConfirmContactScreen({ navigation, route }) {
  const { channel } = route.params;
  const driver = useDriver();
  const delivery = useCodeDelivery(useConfirmationCodeRequest().mutateAsync);
  const confirmation = useContactConfirmation(channel);
  const finishEditing = useFinishEditing(`Your ${channel} is confirmed.`);
  const form = useSchemaForm({
    schema: contactConfirmationSchema,
    defaultValues: { code: '' },
    onSubmit: (values) => confirmation.mutateAsync(values).then(finishEditing),
  });

  const { mutate: requestCode } = delivery;
  useEffect(() => requestCode(channel), [channel, requestCode]);

  const unbreakablePhone = formatPhone(driver.phone).replaceAll(' ', '\u00a0');
  const contact = channel === 'phone' ? unbreakablePhone : driver.email;
  const footer = (
    <Button
      variant="link"
      title={`Change my ${channel}`}
      onPress={() => navigation.popTo('PersonalDetails')}
    />
  );
  return (
    <AuthShell
      title={`Confirm your ${channel}`}
      subtitle={`Enter the 6-digit code sent to ${contact}. You can then use it to sign in or reset your password.`}
      footer={footer}
    >
      <CodeField form={form} />
      <SubmitButton form={form} title="Confirm" />
      <ResendCodeButton delivery={delivery} recipient={channel} />
    </AuthShell>
  );
}
