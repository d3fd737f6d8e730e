import { formatPhone } from '@flagfall/rules/contacts.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { listChangedContacts, needsNameReview } from '@flagfall/rules/profileChanges.js';
import { createDetailsUpdateSchema } from '@flagfall/rules/schemas/accounts.js';
import { Banner } from '../../components/Banner.js';
import { FormScreen } from '../../components/forms/FormScreen.js';
import { ContactFields } from '../../components/forms/ProfileFields.js';
import { PasswordField } from '../../components/forms/TextField.js';
import { RejectionReason } from '../../components/RejectionReason.js';
import { UnconfirmedContacts } from '../../components/UnconfirmedContacts.js';
import { useRuntime } from '../../context/RuntimeContext.js';
import { useCity, useDriver, useSessionState } from '../../context/SessionContext.js';
import { useContactStatus } from '../../hooks/useContactStatus.js';
import { useParsedValues } from '../../hooks/useParsedValues.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useDetailsUpdate } from '../../services/profile.service.js';

export function PersonalDetailsScreen({ navigation }) {
  const driver = useDriver();
  const { showNotice } = useRuntime();
  const { codeChannels } = useContactStatus();
  const isSmsEnabled = useSessionState((state) => state.isSmsEnabled);
  const update = useDetailsUpdate();
  const schema = createDetailsUpdateSchema({ country: useCity().country, isSmsEnabled });

  async function saveDetails(details) {
    const channel = listChangedContacts(driver, details).find(
      (candidate) => details[candidate] && codeChannels.includes(candidate),
    );
    await update.mutateAsync(details);
    const isInReview = needsNameReview(driver, details);
    showNotice(isInReview ? t('profile.details.nameInReview') : t('profile.details.saved'), 'good');
    if (!navigation.isFocused()) return;
    if (channel) navigation.replace('ConfirmContact', { channel });
    else navigation.goBack();
  }

  const form = useSchemaForm({
    schema,
    defaultValues: {
      fullName: driver.fullName,
      phone: formatPhone(driver.phone),
      email: driver.email ?? '',
      password: '',
    },
    onSubmit: saveDetails,
  });
  const typedDetails = useParsedValues(form, schema);
  const needsReview = needsNameReview(driver, typedDetails);
  const needsPassword = needsReview || listChangedContacts(driver, typedDetails).length > 0;

  return (
    <FormScreen
      form={form}
      title={t('profile.details.title')}
      submitTitle={needsReview ? t('profile.submitForReview') : t('common.save')}
    >
      <RejectionReason />
      <ContactFields form={form} isSmsEnabled={isSmsEnabled} />
      {needsReview && <Banner message={t('profile.details.nameWarning')} />}
      {needsPassword ? (
        <PasswordField form={form} hint={t('profile.details.passwordHint')} />
      ) : (
        <UnconfirmedContacts />
      )}
    </FormScreen>
  );
}
