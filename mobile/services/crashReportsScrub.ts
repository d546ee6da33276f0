import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { isErrorCode } from '@domain/errorCodes';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;
const ERROR_CLASS = /^\w*(Error|Exception|Rejection)$/;
const IDENTIFIER = /^[\w$.<>]+$/;
const SCRIPT_NAME = /^app:\/\/\/[\w.-]+\.(js|jsbundle|bundle)$/;

const ifMatches = (pattern: RegExp, text = ''): string | undefined => (pattern.test(text) ? text : undefined);

/** A line of a message can be parsed as a frame, so a name that the message holds is not trusted. */
function scrubFrame(
  { filename, function: name = '', lineno, colno, in_app }: StackFrame,
  message: string,
): StackFrame[] {
  if (lineno === undefined || colno === undefined || message.includes(`:${lineno}:`)) return [];
  const trustedName = message.includes(name) ? undefined : ifMatches(IDENTIFIER, name);
  return [{ filename: ifMatches(SCRIPT_NAME, filename), function: trustedName, lineno, colno, in_app }];
}

/** A message can quote anything that was typed. Only an error code or the ids in it are kept. */
function scrubException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ifMatches(ERROR_CLASS, type) ?? 'Error',
    value: isErrorCode(value) ? value : value.match(UUID)?.join(' '),
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames?.flatMap((frame) => scrubFrame(frame, value)) },
  };
}

/** Builds a new event from named fields, so that whatever a later SDK adds stays out. */
export function scrubEvent(event: ErrorEvent, userId: string | undefined): ErrorEvent {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, contexts } = event;
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk: { name: sdk?.name, version: sdk?.version, settings: { infer_ip: 'never' } },
    user: { id: userId },
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
