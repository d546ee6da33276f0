import { EXPO_ENV, exitCodeOf, tool } from './support/processes';

if (!URL.canParse(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
  console.error(`Set EXPO_PUBLIC_SERVER_URL to an address at which the phone reaches the server. For example:

  npm start -- --host 0.0.0.0 --port 8080
  EXPO_PUBLIC_SERVER_URL=http://THIS-COMPUTER:8080 npm run phone`);
  process.exit(2);
}

process.exitCode = await exitCodeOf(tool('expo'), ['start', ...process.argv.slice(2)], {
  cwd: 'mobile',
  env: EXPO_ENV,
});
