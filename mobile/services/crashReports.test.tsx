const USER_ID = '00000000-0000-4000-8000-000000000001';
const CALL_ID = '11111111-1111-4111-8111-111111111111';
const PRIVATE = /Amina|Diallo|example\.com|Morel|Tilleuls|caretaker|48\.85|2\.34/i;

/** Starts the app's reporting on the real SDK, whose transport keeps what would have been sent. */
function start(dsn) {
  jest.resetModules();
  if (dsn) process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  else delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  const sent = [];
  const transport = () => ({ send: async (envelope) => (sent.push(envelope), {}), flush: async () => true });
  const loadSdk = jest.fn(() => {
    const sdk = jest.requireActual('@sentry/react-native');
    return { ...sdk, init: (options) => sdk.init({ ...options, transport }) };
  });
  jest.doMock('@sentry/react-native', loadSdk);
  const user = { id: USER_ID, displayName: 'Amina Diallo', email: 'amina@example.com' };
  require('@/store').store.dispatch(require('@/store/session').sessionChanged({ user }));
  return { ...require('./crashReports'), sent, loadSdk };
}

beforeEach(() => {
  // The SDK's clean-up timers would keep Jest running, but its promises need real immediates.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  // In development the SDK would ask Metro for source lines.
  jest.replaceProperty(globalThis, '__DEV__', false);
});
afterEach(() => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('without a DSN the SDK is never loaded', () => {
  const { reportCrash, loadSdk } = start(undefined);
  reportCrash(new Error('broken'));
  expect(loadSdk).not.toHaveBeenCalled();
});

test('a report holds ids and the stack, and nothing that names or places anybody', async () => {
  const { reportCrash, sent } = start('https://key@sentry.invalid/1');
  const sdk = require('@sentry/react-native');
  sdk.setUser({ email: 'amina@example.com', username: 'Amina Diallo' });
  sdk.setTag('client', 'Cabinet Morel');
  sdk.setContext('position', { lat: 48.85341, lng: 2.34881 });
  sdk.addBreadcrumb({ message: 'Tapped 8 rue des Tilleuls' });
  function saveComment() {
    const text = `Call ${CALL_ID} for Cabinet Morel at 48.85341\n    at Tilleuls (/rue/Morel.js:12:30)`;
    return new TypeError(text, { cause: new Error('The caretaker has the key') });
  }
  reportCrash(saveComment());
  while (sent.length === 0) await new Promise(setImmediate);

  expect(sent).toHaveLength(1);
  expect(JSON.stringify(sent)).not.toMatch(PRIVATE);
  const [, [[, event]]] = sent[0];
  expect(event.user).toEqual({ id: USER_ID });
  const crash = event.exception.values.find(({ type }) => type === 'TypeError');
  expect(crash.value).toBe(CALL_ID);
  expect(crash.stacktrace.frames.map((frame) => frame.function)).toContain('saveComment');
  expect(sdk.getClient().getOptions()).toMatchObject({ enableNativeCrashHandling: false, maxBreadcrumbs: 0 });
});
