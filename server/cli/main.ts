import { Command } from 'commander';
import { addUserCommand } from './addUser';
import { backupCommand, restoreCommand } from './backup';
import { explainFailure } from './explainFailure';
import { serveCommand } from './serve';

const program = new Command('field-service-staff')
  .description('The server of the Field Service Staff app.')
  .addCommand(serveCommand)
  .addCommand(addUserCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${explainFailure(error)}`);
}
