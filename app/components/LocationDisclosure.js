import { Button } from './Button.js';
import { Dialog } from './Dialog.js';

/** Google Play requires this before every location prompt. */
export function LocationDisclosure({ isOpen, onClose, onContinue }) {
  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      title="Flagfall needs your location"
      message="We collect your location to send you nearby rides, show passengers where you are and measure each fare, even when the app is closed or not in use. It is never shared while you’re offline."
      actions={<Button title="Continue" onPress={onContinue} />}
      closeTitle="Not now"
    />
  );
}
