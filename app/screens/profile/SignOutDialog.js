import { t } from '@flagfall/rules/i18n/translate.js';
import { Dialog } from '../../components/Dialog.js';
import { MutationButton } from '../../components/forms/MutationButton.js';
import { useSignOut } from '../../services/auth.service.js';

export function SignOutDialog({ onClose }) {
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t('profile.signOut.question')}
      message={t('profile.signOut.message')}
      actions={<MutationButton mutation={useSignOut()} title={t('profile.signOut.title')} />}
    />
  );
}
