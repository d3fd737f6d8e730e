// These kinds also carry news that their switch does not name: the account's status, being taken
// offline, and dispatch's answers and changes. Such news always alerts.
const IS_NAMED_BY_SWITCH = {
  trip_update: ({ topic }) => topic === 'cancellation' || topic === 'rating',
  document: ({ refId }) => Boolean(refId),
};

/** Says whether the driver's `alertSettings` let an alert, {kind, topic, refId}, be raised or pushed. */
export function isAlertEnabled(alertSettings, alert) {
  const isSwitchable = IS_NAMED_BY_SWITCH[alert.kind]?.(alert) ?? true;
  return !isSwitchable || alertSettings[alert.kind];
}
