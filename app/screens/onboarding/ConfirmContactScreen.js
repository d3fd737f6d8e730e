import { formatPhone } from '@flagfall/rules/contacts.js';
import { contactConfirmationSchema } from '@flagfall/rules/schemas/accounts.js';
import { useEffect } from 'react';
import { CodeField, ResendCodeButton } from '../../components/forms/CodeField.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { useDriver } from '../../context/SessionContext.js';
import { useFinishEditing } from '../../hooks/useFinishEditing.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import {
  useConfirmationCodeRequest,
  useContactConfirmation,
} from '../../services/profile.service.js';
import { AuthShell } from '../auth/AuthShell.js';

export function ConfirmContactScreen({ route }) {
  const { channel } = route.params;
  const driver = useDriver();
  const codeRequest = useConfirmationCodeRequest();
  const confirmation = useContactConfirmation(channel);
  const finishEditing = useFinishEditing(`Your ${channel} is confirmed.`);
  const form = useSchemaForm({
    schema: contactConfirmationSchema,
    defaultValues: { code: '' },
    onSubmit: (values) => confirmation.mutateAsync(values).then(finishEditing),
  });

  const { mutate: requestCode } = codeRequest;
  useEffect(() => requestCode(channel), [channel, requestCode]);

  const contact = channel === 'phone' ? formatPhone(driver.phone) : driver.email;
  return (
    <AuthShell
      title={`Confirm your ${channel}`}
      subtitle={`Enter the 6-digit code sent to ${contact}. You can then use it to sign in or reset your password.`}
    >
      <CodeField form={form} />
      <SubmitButton form={form} title="Confirm" />
      <ResendCodeButton mutation={codeRequest} recipient={channel} />
    </AuthShell>
  );
}
