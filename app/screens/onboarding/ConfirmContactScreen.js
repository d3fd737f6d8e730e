import { formatPhone } from '@flagfall/rules/contacts.js';
import { preventLineBreaks } from '@flagfall/rules/i18n/formats.js';
import { t } from '@flagfall/rules/i18n/translate.js';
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

const CHANNEL_TEXTS = {
  phone: {
    getTitle: () => t('onboarding.confirmContact.phone.title'),
    getChangeTitle: () => t('onboarding.confirmContact.phone.change'),
    getNotice: () => t('onboarding.confirmContact.phone.confirmed'),
  },
  email: {
    getTitle: () => t('onboarding.confirmContact.email.title'),
    getChangeTitle: () => t('onboarding.confirmContact.email.change'),
    getNotice: () => t('onboarding.confirmContact.email.confirmed'),
  },
};

export function ConfirmContactScreen({ navigation, route }) {
  const { channel } = route.params;
  const driver = useDriver();
  const delivery = useCodeDelivery(useConfirmationCodeRequest().mutateAsync);
  const confirmation = useContactConfirmation(channel);
  const finishEditing = useFinishEditing(CHANNEL_TEXTS[channel].getNotice());
  const form = useSchemaForm({
    schema: contactConfirmationSchema,
    defaultValues: { code: '' },
    onSubmit: (values) => confirmation.mutateAsync(values).then(finishEditing),
  });

  const { mutate: requestCode } = delivery;
  useEffect(() => requestCode(channel), [channel, requestCode]);

  const unbreakablePhone = preventLineBreaks(formatPhone(driver.phone));
  const contact = channel === 'phone' ? unbreakablePhone : driver.email;
  const footer = (
    <Button
      variant="link"
      title={CHANNEL_TEXTS[channel].getChangeTitle()}
      onPress={() => navigation.popTo('PersonalDetails')}
    />
  );
  return (
    <AuthShell
      title={CHANNEL_TEXTS[channel].getTitle()}
      subtitle={t('onboarding.confirmContact.instructions', { contact })}
      footer={footer}
    >
      <CodeField form={form} />
      <SubmitButton form={form} title={t('common.confirm')} />
      <ResendCodeButton delivery={delivery} recipient={channel} />
    </AuthShell>
  );
}
