import { SECOND_MS } from '@domain/time/instants';
import type { RunningServer } from '../startServer';

/** A phone that lost its signal in mid-request must not hold up a restart. It sends its work again later. */
const DRAIN_MS = 8 * SECOND_MS;

/** Later signals are ignored: Ctrl+C reaches this process twice when a launcher passes it on. */
export function stopOnSignal({ app, stop }: RunningServer): void {
  let stopping: Promise<never> | undefined;

  async function drain(): Promise<never> {
    setInterval(() => app.server.closeIdleConnections(), 100);
    setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
    await stop();
    return process.exit(0);
  }

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= drain()));
}
