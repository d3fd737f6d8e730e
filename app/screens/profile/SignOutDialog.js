import { Dialog } from '../../components/Dialog.js';
import { MutationButton } from '../../components/forms/MutationButton.js';
import { useSignOut } from '../../services/auth.service.js';

export function SignOutDialog({ onClose }) {
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title="Sign out?"
      message="You’ll go offline, and your details will be removed from this phone."
      actions={<MutationButton mutation={useSignOut()} title="Sign out" />}
    />
  );
}
