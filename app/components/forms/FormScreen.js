import { t } from '@flagfall/rules/i18n/translate.js';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '../Button.js';
import { Dialog } from '../Dialog.js';
import { Screen } from '../Screen.js';
import { ScreenHeader } from '../ScreenHeader.js';
import { SubmitButton } from './SubmitButton.js';

/** A screen that saves `form`, and asks before unsaved changes are left behind. */
export function FormScreen({ form, title, submitTitle = t('common.save'), children }) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<SubmitButton form={form} title={submitTitle} />}
    >
      {children}
      <Dialog
        isOpen={Boolean(blockedAction)}
        onClose={() => setBlockedAction(null)}
        title={t('forms.discard.title')}
        message={t('forms.discard.message')}
        actions={
          <Button variant="danger" title={t('forms.discard.confirm')} onPress={discardChanges} />
        }
        closeTitle={t('forms.discard.keepEditing')}
      />
    </Screen>
  );
}
