// The web build loads this as a script of its own, before the app. Browsers offer both APIs on HTTPS and localhost only.

async function keepAppOnDevice(workers: ServiceWorkerContainer): Promise<void> {
  // A release downloaded earlier takes over now, at start, and never under somebody who is typing or signing.
  const waiting = (await workers.getRegistration())?.waiting;
  if (waiting && workers.controller) {
    workers.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  const registration = await workers.register('/service-worker.js');
  // An installed app can stay open for weeks, so it also looks for a release whenever it is put away.
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) registration.update().catch(reportStaleCopy);
  });
}

function reportStaleCopy(error: unknown): void {
  console.warn('The offline copy of the app was not updated.', error);
}

if (window.isSecureContext && 'serviceWorker' in navigator) {
  keepAppOnDevice(navigator.serviceWorker).catch(reportStaleCopy);
  // Otherwise a browser short of space may erase work that still waits to be sent.
  void navigator.storage.persist();
}

export {};
