import { Option } from 'commander';
import { callApi, fetchList } from './api.js';
import { createLimitOption, parseId } from './input.js';
import { createAction, formatRecord, formatTable } from './output.js';

export function toFlagRow(flag) {
  return { Flag: flag.id, Reason: flag.reason, Note: flag.note, Answer: flag.answer };
}

function formatFlags({ flags }) {
  const rows = flags.map((flag) => ({ Trip: flag.tripId, ...toFlagRow(flag) }));
  return formatTable(rows, 'No flags.');
}

export function addFlagCommands(group) {
  group
    .command('list')
    .description('list flags, by default those that await an answer')
    .addOption(new Option('--state <state>').choices(['open', 'answered']).default('open'))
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
