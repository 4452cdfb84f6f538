import {Command} from 'commander';
import {addImpersonatedCommands} from './commands/impersonated';
import {addImportCommand} from './commands/import';
import {addLogCommand} from './commands/log';
import {addPlanCommand} from './commands/plan';
import {addRecordCommands} from './commands/records';
import {addReportCommands} from './commands/reports';
import {OperatorError} from './OperatorError';
import {parseRegion} from './options';

const program = new Command('operator')
  .description("Looks after Kithbell's verified records, reports and plans.")
  .option('--project <id>', 'the Firebase project')
  .option(
    '--region <code>',
    'the country of numbers that have no country code',
    parseRegion,
    'US',
  )
  .configureHelp({showGlobalOptions: true})
  .addHelpText(
    'after',
    '\nA real project needs --project and GOOGLE_APPLICATION_CREDENTIALS.\nAn emulator needs --project and FIRESTORE_EMULATOR_HOST.',
  );

addImportCommand(program);
addRecordCommands(program);
addReportCommands(program);
addImpersonatedCommands(program);
addPlanCommand(program);
addLogCommand(program);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  // A request that is still being retried would keep the process alive.
  process.exit(1);
});
