import { useState } from 'react';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { useIsPinRefused, useSession } from '../../context/SessionContext.js';
import { PinField } from './PinField.js';
import { usePinEntry } from './usePinEntry.js';

function RefusedPinPrompt() {
  const { tripActions } = useSession();
  const { fieldProps, buttonProps } = usePinEntry(tripActions.correctPin);
  const [step, setStep] = useState('retype');

  const steps = {
    retype: {
      title: 'That PIN was wrong',
      message:
        'You started without signal, so we could only check it now. Ask the passenger again. Your time and distance are kept.',
      closeTitle: 'Later',
      onClose: () => setStep(null),
      children: <PinField {...fieldProps} />,
      actions: (
        <>
          <Button title="Check PIN" {...buttonProps} />
          <Button
            variant="outline"
            title="I can’t get the PIN"
            onPress={() => setStep('abandon')}
          />
        </>
      ),
    },
    abandon: {
      title: 'Send this trip to dispatch?',
      message:
        'The trip ends here. Dispatch gets its route and metered fare, and decides what you’re paid.',
      closeTitle: 'Back',
      onClose: () => setStep('retype'),
      actions: <Button title="Send for review" onPress={tripActions.abandonTrip} />,
    },
  };

  return (
    <>
      <Banner
        tone="bad"
        icon="keypad"
        message="This trip needs the right PIN."
        actionTitle="Enter PIN"
        onAction={() => setStep('retype')}
      />
      {step && <Dialog isOpen {...steps[step]} />}
    </>
  );
}

/** Asks for the PIN again after the server has refused one that was queued without signal. */
export function PinCorrection() {
  return useIsPinRefused() ? <RefusedPinPrompt /> : null;
}
