import { t } from '@flagfall/rules/i18n/translate.js';
import { usePlatform } from '../context/RuntimeContext.js';
import { useLinks } from '../hooks/useLinks.js';
import { Button } from './Button.js';

export function PrivacyPolicyLink() {
  const { privacyPolicyUrl } = usePlatform();
  const { openWebPage } = useLinks();
  if (!privacyPolicyUrl) return null;
  return (
    <Button
      variant="link"
      title={t('components.links.privacyPolicy')}
      onPress={() => openWebPage(privacyPolicyUrl)}
    />
  );
}
