import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { useCity, useSessionState } from '../../context/SessionContext.js';
import { formatClockTime } from '../../format/dates.js';

function describeAlarm({ receivedAt, acknowledgedAt }, city) {
  if (acknowledgedAt) {
    return {
      icon: 'checkmark-done',
      color: 'good',
      title: `Dispatch saw your alarm at ${formatClockTime(acknowledgedAt, city)}`,
      subtitle: 'If you’re in danger, call emergency too.',
    };
  }
  if (receivedAt) {
    return {
      icon: 'checkmark',
      color: 'amber',
      title: `Alarm sent at ${formatClockTime(receivedAt, city)}`,
      subtitle: 'No answer from dispatch yet. If you’re in danger, call emergency.',
    };
  }
  return {
    icon: 'time-outline',
    color: 'bad',
    title: 'Alarm not sent yet',
    subtitle: 'Your phone keeps trying. If you’re in danger, call emergency.',
  };
}

/** Not a Banner, because a screen reader would speak that aloud. */
export function AlarmStatus() {
  const city = useCity();
  const alarm = useSessionState((state) => state.alarm);
  if (!alarm) return null;
  const status = describeAlarm(alarm, city);
  return (
    <RowGroup border={status.color}>
      <GroupRow {...status} />
    </RowGroup>
  );
}
