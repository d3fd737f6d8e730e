import { Argument } from 'commander';
import { driverStatusSchema, onlineStateSchema } from '../features/drivers/schemas.js';
import { callApi, fetchCitiesById, fetchList } from './api.js';
import { toDocumentRow } from './documentCommands.js';
import { createEnumOption, createLimitOption, parseId } from './input.js';
import { createAction, formatAmount, formatRecord, formatTable } from './output.js';

const STATUS_COMMANDS = [
  {
    name: 'approve',
    status: 'approved',
    description: 'approve a driver whose three documents are approved, or lift a suspension',
  },
  { name: 'reject', status: 'rejected', description: 'reject an applicant' },
  { name: 'suspend', status: 'suspended', description: 'suspend a driver, and end any trip' },
];

function toDriverRow(driver) {
  return {
    Driver: driver.id,
    Name: driver.fullName,
    Phone: driver.phone,
    City: driver.city,
    Status: driver.status,
    Shift: driver.onlineState,
  };
}

function toDriverRecord(driver) {
  const confirmedChannels = [
    driver.isPhoneConfirmed && 'phone',
    driver.isEmailConfirmed && 'email',
  ].filter(Boolean);
  return {
    ...toDriverRow(driver),
    Reason: driver.statusReason,
    Email: driver.email,
    Confirmed: confirmedChannels.join(', '),
    Rating: driver.rating,
  };
}

function formatDriver({ driver }) {
  return formatRecord(toDriverRecord(driver));
}

function formatVehicle({ plate, colour, year, make, model, seats }) {
  return `${plate}, ${colour} ${year} ${make} ${model}, ${seats} seats`;
}

async function formatProfile({ driver, vehicle, documents }) {
  const { currency } = (await fetchCitiesById()).get(driver.city);
  const record = {
    ...toDriverRecord(driver),
    Balance: formatAmount(driver.balance, currency),
    Vehicle: vehicle && formatVehicle(vehicle),
  };
  return `${formatRecord(record)}\n\n${formatTable(documents.map(toDocumentRow), 'No documents.')}`;
}

export function addDriverCommands(group) {
  const addDriverCommand = (name, description) =>
    group.command(name).description(description).argument('<driver>', 'the driver’s id', parseId);

  group
    .command('list')
    .description('list drivers; --status pending_review lists the applicants')
    .addOption(createEnumOption('--status <status>', driverStatusSchema))
    .addOption(createEnumOption('--online-state <state>', onlineStateSchema))
    .option('--city <city>', 'the city’s id')
    .addOption(createLimitOption())
    .action(
      createAction(
        (options) => fetchList('/dispatch/drivers', 'drivers', options),
        ({ drivers }) => formatTable(drivers.map(toDriverRow), 'No drivers.'),
      ),
    );

  addDriverCommand('show', 'show a driver with the vehicle and the documents').action(
    createAction((id) => callApi('get', `/dispatch/drivers/${id}`), formatProfile),
  );

  for (const { name, status, description } of STATUS_COMMANDS) {
    const setStatus = (id, { reason }) =>
      callApi('patch', `/dispatch/drivers/${id}`, { data: { status, reason } });
    addDriverCommand(name, description)
      .option('--reason <text>', 'shown to the driver')
      .action(createAction(setStatus, formatDriver));
  }

  addDriverCommand('message', 'write to a driver’s inbox')
    .argument('<text>', 'up to 500 characters')
    .option('--trip <trip>', 'the trip that the message opens', parseId)
    .action(
      createAction(
        (id, body, { trip: tripId }) =>
          callApi('post', `/dispatch/drivers/${id}/notifications`, { data: { body, tripId } }),
        ({ notification }) =>
          formatRecord({ Driver: notification.driverId, Sent: notification.body }),
      ),
    );

  addDriverCommand('delete', 'record a deletion request, which cannot be undone').action(
    createAction((id) => callApi('delete', `/dispatch/drivers/${id}`), formatDriver),
  );

  addDriverCommand('confirm', 'confirm a contact that you have verified, so that it receives codes')
    .addArgument(new Argument('<channel>', 'the contact').choices(['phone', 'email']))
    .action(
      createAction(
        (id, channel) =>
          callApi('post', `/dispatch/drivers/${id}/contacts/${channel}/confirmation`),
        formatDriver,
      ),
    );
}
