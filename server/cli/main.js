import 'dotenv/config';
import { Command, CommanderError } from 'commander';
import '../infrastructure/texts.js';
import { addAlarmCommands } from './alarmCommands.js';
import { addCityCommands } from './cityCommands.js';
import { addDocumentCommands } from './documentCommands.js';
import { addDriverCommands } from './driverCommands.js';
import { addEntryCommands } from './entryCommands.js';
import { CommandError, EXIT_CODES } from './errors.js';
import { addFlagCommands } from './flagCommands.js';
import { addFleetCommands } from './fleetCommands.js';
import { addPayoutCommands } from './payoutCommands.js';
import { addReportCommands } from './reportCommands.js';
import { addTripCommands } from './tripCommands.js';

const program = new Command('npm run dispatch --')
  .description('Calls the dispatch API at DISPATCH_API_URL with DISPATCH_API_KEY.')
  .option('--json', 'print the API’s answer as JSON, with amounts in minor units')
  .configureHelp({ showGlobalOptions: true })
  .exitOverride();

addCityCommands(program.command('cities').description('cities and their rates'));
addDriverCommands(program.command('drivers').description('applicants and drivers'));
addDocumentCommands(program.command('documents').description('the review queue'));
addTripCommands(program.command('trips').description('bookings and their trips'));
addFleetCommands(program.command('fleet').description('the cars on shift'));
addAlarmCommands(program.command('alarms').description('drivers’ silent alarms'));
addFlagCommands(program.command('flags').description('trips flagged for review'));
addEntryCommands(program.command('entries').description('a driver’s ledger'));
addPayoutCommands(program.command('payouts').description('payout requests'));
addReportCommands(program.command('reports').description('the network’s books'));

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) {
    // Commander has already printed its message or the help.
    process.exitCode = error.exitCode === 0 ? 0 : EXIT_CODES.usage;
  } else {
    console.error(`error: ${error.message}`);
    process.exitCode = error instanceof CommandError ? error.exitCode : EXIT_CODES.failure;
  }
}
