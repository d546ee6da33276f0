interface SystemError extends NodeJS.ErrnoException {
  address?: string;
  hostname?: string;
  port?: number;
}

/** One line for the operator, which names the cause and what to change. */
export function explainFailure(error: unknown): string {
  if (error instanceof AggregateError) return explainFailure(error.errors[0]);
  const { code, syscall, message, path, address, hostname, port } = error as SystemError;
  if (code === 'EADDRINUSE')
    return `port ${port} is in use. Stop the program that has it, or choose another with --port.`;
  if (syscall === 'listen') return `cannot listen on ${address}, port ${port} (${code}). Check --host and --port.`;
  if (syscall === 'getaddrinfo') return `the host ${hostname} was not found. Check --host and DATABASE_URL.`;
  if (syscall === 'connect') return `PostgreSQL does not answer at ${address}:${port} (${code}). Check DATABASE_URL.`;
  if (syscall === 'mkdir') return `cannot make the data folder ${path} (${code}). Choose another with --data.`;
  if (code === 'SQLITE_FULL') return 'the disk that holds the data folder is full.';
  if (code?.startsWith('SQLITE_')) return `cannot use the database in the data folder: ${message}. Check --data.`;
  return message.replace(/\s*\n\s*/g, ' ');
}
