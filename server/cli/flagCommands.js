import { flagStateSchema } from '../features/flags/schemas.js';
import { callApi, fetchCitiesById, fetchList } from './api.js';
import { createEnumOption, createLimitOption, parseId } from './input.js';
import { createAction, formatAmount, formatRecord, formatTable } from './output.js';
import { formatTime } from './times.js';

export function toFlagRow(flag) {
  return { Flag: flag.id, Reason: flag.reason, Note: flag.note, Answer: flag.answer };
}

function toListedFlagRow(flag, city) {
  return {
    Trip: flag.tripId,
    Raised: formatTime(flag.createdAt, city),
    Driver: flag.driverName,
    'Amount due': formatAmount(flag.amountDue, city.currency),
    'Unbooked fare': formatAmount(flag.meteredFare, city.currency),
    ...toFlagRow(flag),
  };
}

async function formatFlags({ flags }) {
  const citiesById = await fetchCitiesById();
  const rows = flags.map((flag) => toListedFlagRow(flag, citiesById.get(flag.city)));
  return formatTable(rows, 'No flags.');
}

export function addFlagCommands(group) {
  group
    .command('list')
    .description('list flags, by default those that await an answer')
    .addOption(createEnumOption('--state <state>', flagStateSchema).default('open'))
    .addOption(createLimitOption())
    .action(createAction((options) => fetchList('/dispatch/flags', 'flags', options), formatFlags));

  group
    .command('answer')
    .description('answer the driver and close the flag')
    .argument('<flag>', 'the flag’s id', parseId)
    .argument('<answer>', 'shown to the driver')
    .action(
      createAction(
        (id, answer) => callApi('patch', `/dispatch/flags/${id}`, { data: { answer } }),
        ({ flag }) => formatRecord(toFlagRow(flag)),
      ),
    );
}
