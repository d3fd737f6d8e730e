import { formatPhone, normalizeEmail, normalizePhone } from '@flagfall/rules/contacts.js';
import { createDetailsUpdateSchema } from '@flagfall/rules/schemas/accounts.js';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '../../components/forms/FormScreen.js';
import { ContactFields } from '../../components/forms/ProfileFields.js';
import { PasswordField } from '../../components/forms/TextField.js';
import { UnconfirmedContacts } from '../../components/UnconfirmedContacts.js';
import { useCity, useDriver, useSessionState } from '../../context/SessionContext.js';
import { useFinishEditing } from '../../hooks/useFinishEditing.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useDetailsUpdate } from '../../services/profile.service.js';

export function PersonalDetailsScreen() {
  const driver = useDriver();
  const { country } = useCity();
  const isSmsEnabled = useSessionState((state) => state.isSmsEnabled);
  const update = useDetailsUpdate();
  const finishEditing = useFinishEditing('Your details are saved.');
  const form = useSchemaForm({
    schema: createDetailsUpdateSchema({ country, isSmsEnabled }),
    defaultValues: {
      fullName: driver.fullName,
      phone: formatPhone(driver.phone),
      email: driver.email ?? '',
      password: '',
    },
    onSubmit: (details) => update.mutateAsync(details).then(finishEditing),
  });
  const [phone, email] = useWatch({ control: form.control, name: ['phone', 'email'] });
  const isContactChanged =
    normalizePhone(phone, country) !== driver.phone ||
    normalizeEmail(email) !== (driver.email ?? '');

  return (
    <FormScreen form={form} title="Personal details">
      <ContactFields form={form} isSmsEnabled={isSmsEnabled} />
      {isContactChanged ? (
        <PasswordField form={form} hint="Needed to change your phone or email." />
      ) : (
        <UnconfirmedContacts />
      )}
    </FormScreen>
  );
}
