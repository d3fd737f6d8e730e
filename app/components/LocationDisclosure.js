import { t } from '@flagfall/rules/i18n/translate.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';

/** Google Play requires this before every location prompt. */
export function LocationDisclosure({ isOpen, onClose, onContinue }) {
  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      title={t('components.locationDisclosure.title')}
      message={t('components.locationDisclosure.message')}
      actions={<Button title={t('common.continue')} onPress={onContinue} />}
      closeTitle={t('common.notNow')}
    />
  );
}
