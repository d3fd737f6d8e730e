import { t } from '@flagfall/rules/i18n/translate.js';
import { IconButton } from '../../components/IconButton.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { SafetyDialog } from './SafetyDialog.js';

export function SafetyButton({ ButtonComponent = IconButton }) {
  const dialog = useDisclosure();
  return (
    <>
      <ButtonComponent icon="shield-checkmark" label={t('safety.title')} onPress={dialog.open} />
      {dialog.isOpen && <SafetyDialog onClose={dialog.close} />}
    </>
  );
}
