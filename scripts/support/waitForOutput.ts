import type { ChildProcess } from 'node:child_process';

const PATIENCE_MS = 120_000;

/** Resolves when a child prints a match from now on. If it ends or stays silent, the error holds what it did print. */
export function waitForOutput(child: ChildProcess, pattern: RegExp): Promise<RegExpExecArray> {
  return new Promise((resolve, reject) => {
    let output = '';
    const timer = setTimeout(fail, PATIENCE_MS);

    function read(chunk: Buffer): void {
      output += chunk.toString();
      const match = pattern.exec(output);
      if (!match) return;
      stopListening();
      resolve(match);
    }
    function fail(): void {
      stopListening();
      reject(new Error(`${child.spawnfile} never printed ${pattern}. It printed:\n${output}`));
    }
    // The streams keep flowing afterwards, so the child never blocks on a full pipe.
    function stopListening(): void {
      clearTimeout(timer);
      child.off('close', fail);
      for (const stream of [child.stdout, child.stderr]) stream?.off('data', read);
    }

    child.on('close', fail);
    for (const stream of [child.stdout, child.stderr]) stream?.on('data', read);
  });
}
