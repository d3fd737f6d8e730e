import { t } from '@flagfall/rules/i18n/translate.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { useCity, useSessionState } from '../../context/SessionContext.js';
import { formatClockTime } from '../../format/dates.js';

function describeAlarm({ receivedAt, acknowledgedAt }, city) {
  if (acknowledgedAt) {
    return {
      icon: 'checkmark-done',
      color: 'good',
      title: t('safety.alarm.acknowledged', { time: formatClockTime(acknowledgedAt, city) }),
      subtitle: t('safety.alarm.acknowledgedHint'),
    };
  }
  if (receivedAt) {
    return {
      icon: 'checkmark',
      color: 'amber',
      title: t('safety.alarm.sent', { time: formatClockTime(receivedAt, city) }),
      subtitle: t('safety.alarm.sentHint'),
    };
  }
  return {
    icon: 'time-outline',
    color: 'bad',
    title: t('safety.alarm.unsent'),
    subtitle: t('safety.alarm.unsentHint'),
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
