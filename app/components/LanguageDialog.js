import { CATALOGUES } from '@flagfall/rules/i18n/languages.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { useLanguage, useRuntime } from '../context/RuntimeContext.js';
import { Dialog } from './Dialog.js';
import { RadioRow, RowGroup } from './RowGroup.js';

export function LanguageDialog({ isOpen, onClose }) {
  const { chooseLanguage } = useRuntime();
  const currentLanguage = useLanguage();

  function handleChoice(language) {
    chooseLanguage(language);
    onClose();
  }

  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      title={t('common.language')}
      closeTitle={t('common.close')}
    >
      <RowGroup role="radiogroup" aria-label={t('common.language')}>
        {Object.entries(CATALOGUES).map(([language, { name, locale }]) => (
          <RadioRow
            key={language}
            title={name}
            accessibilityLanguage={locale}
            isSelected={language === currentLanguage}
            onPress={() => handleChoice(language)}
          />
        ))}
      </RowGroup>
    </Dialog>
  );
}
