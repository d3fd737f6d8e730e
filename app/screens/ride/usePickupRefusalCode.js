import { findPickupRefusalCode } from '@flagfall/rules/stages.js';
import { useSession } from '../../context/SessionContext.js';
import { useServerTimeValue } from '../../hooks/useServerTime.js';

/** Returns 'no_gps' or 'too_far_from_pickup', or null while a good fix is at the pickup. */
export function usePickupRefusalCode(trip) {
  const { tracking } = useSession();
  return useServerTimeValue(() => findPickupRefusalCode(trip, { ...tracking.getGoodPosition() }));
}
