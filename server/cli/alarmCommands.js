import { alarmStateSchema } from '../features/alarms/schemas.js';
import { callApi, fetchCitiesById, fetchList } from './api.js';
import { createEnumOption, createLimitOption, parseId } from './input.js';
import { createAction, formatRecord } from './output.js';
import { formatPositionAt, formatTime } from './times.js';

function formatAlarm(alarm, city) {
  return formatRecord({
    Alarm: alarm.id,
    Raised: formatTime(alarm.raisedAt, city),
    Name: alarm.driverName,
    Phone: alarm.driverPhone,
    Plate: alarm.plate,
    Position: formatPositionAt(alarm, alarm.locatedAt, city) ?? 'unknown',
    Driver: alarm.driverId,
    Trip: alarm.tripId,
    Acknowledged: formatTime(alarm.acknowledgedAt, city),
  });
}

async function formatAlarms({ alarms }) {
  const citiesById = await fetchCitiesById();
  const records = alarms.map((alarm) => formatAlarm(alarm, citiesById.get(alarm.city)));
  return records.join('\n\n') || 'No alarms.';
}

export function addAlarmCommands(group) {
  group
    .command('list')
    .description('list alarms, by default those that nobody has acknowledged')
    .addOption(createEnumOption('--state <state>', alarmStateSchema).default('open'))
    .addOption(createLimitOption())
    .action(
      createAction((options) => fetchList('/dispatch/alarms', 'alarms', options), formatAlarms),
    );

  group
    .command('acknowledge')
    .description('show the driver, silently, that you have seen the alarm')
    .argument('<alarm>', 'the alarm’s id', parseId)
    .action(
      createAction(
        (id) => callApi('post', `/dispatch/alarms/${id}/acknowledge`),
        ({ alarm }) => formatAlarms({ alarms: [alarm] }),
      ),
    );
}
