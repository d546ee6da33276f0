import { buildWhatIsStale } from './build/targets';
import { messageOf } from './support/processes';

try {
  await buildWhatIsStale(process.argv.slice(2));
} catch (error) {
  console.error(`The build failed: ${messageOf(error)}`);
  process.exitCode = 1;
}
