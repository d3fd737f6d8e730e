import { getCatalogue, t } from '@flagfall/rules/i18n/translate.js';
import { useDisclosure } from '../hooks/useDisclosure.js';
import { Button } from './Button.js';
import { LanguageDialog } from './LanguageDialog.js';

/** Shows the current language and opens the choice, on a screen that has no way to Profile. */
export function LanguageButton() {
  const dialog = useDisclosure();
  const { name } = getCatalogue();
  return (
    <>
      <Button
        variant="link"
        icon="globe-outline"
        title={name}
        aria-label={t('auth.welcome.language', { language: name })}
        onPress={dialog.open}
      />
      <LanguageDialog isOpen={dialog.isOpen} onClose={dialog.close} />
    </>
  );
}
