import type {Command} from 'commander';
import {describeChanges} from '../changeLog';
import {connect} from '../connection';

export function addLogCommand(program: Command): void {
  program
    .command('log')
    .description('print the latest changes, with who made them and why')
    .action(async (_, command: Command) => {
      const changes = await describeChanges(await connect(command));
      console.log(changes.join('\n') || 'Nothing has been changed yet.');
    });
}
