import { t } from '@flagfall/rules/i18n/translate.js';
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
      title: t('ride.refusedPin.title'),
      message: t('ride.refusedPin.message'),
      closeTitle: t('ride.refusedPin.later'),
      onClose: () => setStep(null),
      children: <PinField {...fieldProps} />,
      actions: (
        <>
          <Button title={t('ride.refusedPin.submit')} {...buttonProps} />
          <Button
            variant="outline"
            title={t('ride.refusedPin.unavailable')}
            onPress={() => setStep('abandon')}
          />
        </>
      ),
    },
    abandon: {
      title: t('ride.refusedPin.abandonTitle'),
      message: t('ride.refusedPin.abandonMessage'),
      closeTitle: t('common.back'),
      onClose: () => setStep('retype'),
      actions: <Button title={t('ride.refusedPin.abandon')} onPress={tripActions.abandonTrip} />,
    },
  };

  return (
    <>
      <Banner
        tone="bad"
        icon="keypad"
        message={t('ride.refusedPin.banner')}
        actionTitle={t('ride.refusedPin.open')}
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
