import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';

function describeMismatch({ shownAmount, bookedAmount, currency }) {
  return t('notifications.flags.amountMismatch', {
    shownAmount: formatMoney(shownAmount, currency),
    bookedAmount: formatMoney(bookedAmount, currency),
  });
}

/**
 * Every flag reason, with its default note. Dispatch and the driver both read the note. Version
 * 1.0.0 of the app has no title for a later reason, so such a reason needs a note that explains it.
 */
export const FLAG_NOTES = {
  estimated_fare: () => t('notifications.flags.estimatedFare'),
  early_end: () => t('notifications.flags.earlyEnd'),
  high_fare: () => t('notifications.flags.highFare'),
  implausible_speed: () => t('notifications.flags.implausibleSpeed'),
  mocked_location: () => t('notifications.flags.mockedLocation'),
  stage_mismatch: () => t('notifications.flags.stageMismatch'),
  uncertain_time: () => t('notifications.flags.uncertainTime'),
  remote_start: () => t('notifications.flags.remoteStart'),
  unsafe: () => t('notifications.flags.unsafe'),
  amount_mismatch: describeMismatch,
  cash_mismatch: describeMismatch,
  late_stage: null,
  pin_unavailable: null,
  unpaid: null,
  problem: null,
};

/** The answers with which the server closes a flag. Stored flags refer to these keys. */
export const ANSWER_TEMPLATES = {
  writtenOff: () => t('notifications.flags.writtenOff'),
  paid: () => t('notifications.flags.paid'),
};
