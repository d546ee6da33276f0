import { Command } from 'commander';
import { addUserCommand } from './addUser';
import { explainFailure } from './explainFailure';
import { serveCommand } from './serve';

const program = new Command('field-service-staff')
  .description('The server of the Field Service Staff app.')
  .addCommand(serveCommand)
  .addCommand(addUserCommand);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${explainFailure(error)}`);
}
