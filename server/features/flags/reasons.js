/**
 * Every flag reason, with its default note. Dispatch and the driver both read the note. Version
 * 1.0.0 of the app has no title for a later reason, so such a reason needs a note that explains it.
 */
export const FLAG_NOTES = {
  estimated_fare: 'GPS was missing, so over a tenth of the fare is an estimate.',
  early_end: 'The trip had a fixed fare, and GPS doesn’t show it ending at the drop-off.',
  high_fare: 'The fare is over twice its estimate.',
  implausible_speed: 'The distance is more than a car drives in the trip’s time.',
  mocked_location: 'The phone marked its positions as coming from a mock location app.',
  stage_mismatch: 'The time or place of Arrived, Start or Complete doesn’t match the car’s GPS.',
  uncertain_time: 'The phone’s clock may have jumped, so the trip’s duration may be wrong.',
  remote_start: 'The trip was started over 500 m from the booked pickup, or without GPS.',
  unsafe: 'The trip was cancelled because the driver did not feel safe.',
  // The notes of these two name the amounts.
  amount_mismatch: null,
  cash_mismatch: null,
  late_stage: null,
  pin_unavailable: null,
  unpaid: null,
  problem: null,
};
