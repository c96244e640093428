import { NoReply } from '@ovens/sync';
import type { Updates } from './types';

const CHECK_EVERY_MS = 60 * 60_000;
const UNATTENDED_MS = 4 * CHECK_EVERY_MS;

/** Browsers offer service workers only on HTTPS and localhost. Without one, a reload brings the newest build. */
const workers: ServiceWorkerContainer | undefined = __DEV__ ? undefined : navigator.serviceWorker;

const takeOver = (worker: ServiceWorker) => worker.postMessage({ type: 'SKIP_WAITING' });

/** Resolves with whether the worker got that far. It does not if its files could not be fetched. */
const reaches = (worker: ServiceWorker, state: ServiceWorkerState) =>
  new Promise<boolean>((resolve) => {
    worker.addEventListener('statechange', () => {
      if (worker.state === state || worker.state === 'redundant') resolve(worker.state === state);
    });
  });

/** The build that takes over deletes this page's files, so every tab reloads, whichever of them asked for it. */
function reloadWhenReplaced(container: ServiceWorkerContainer): void {
  let controlled = container.controller !== null;
  container.addEventListener('controllerchange', () => {
    if (controlled) location.reload();
    controlled = true;
  });
}

async function register(container: ServiceWorkerContainer, onReady: () => void): Promise<void> {
  const registration = await container.register('/app/sw.js');
  // The page has only just opened, so this is the moment at which a reload interrupts least.
  if (registration.waiting) takeOver(registration.waiting);
  const announce = async () => {
    const { active, installing } = registration;
    if (active && installing && (await reaches(installing, 'installed'))) onReady();
  };
  registration.addEventListener('updatefound', () => void announce());
  await announce();
}

async function newestWorker(): Promise<ServiceWorker | null> {
  const registration = await workers?.getRegistration();
  await registration?.update().catch(() => {
    if (!registration.waiting) throw new NoReply('offline');
  });
  return registration?.installing ?? registration?.waiting ?? null;
}

/** A bench tablet is never closed, so it takes a waiting build once it has stood in view, untouched, for hours. */
function updateWhenUnattended(container: ServiceWorkerContainer): void {
  let usedAt = Date.now();
  for (const event of ['pointerdown', 'keydown', 'visibilitychange']) {
    document.addEventListener(event, () => (usedAt = Date.now()), true);
  }
  const takeIfUnattended = async () => {
    const waiting = (await container.getRegistration())?.waiting;
    if (waiting && !document.hidden && Date.now() - usedAt >= UNATTENDED_MS) takeOver(waiting);
  };
  setInterval(() => void takeIfUnattended().catch(console.warn), CHECK_EVERY_MS);
}

export const updates: Updates = {
  watch(onReady) {
    if (!workers) return;
    reloadWhenReplaced(workers);
    updateWhenUnattended(workers);
    register(workers, onReady).catch(console.warn);
    setInterval(updates.check, CHECK_EVERY_MS);
    document.addEventListener('visibilitychange', () => document.hidden || updates.check());
  },
  // With no signal there is nothing to find, and the next check tries again.
  check: () => void newestWorker().catch(() => undefined),
  async install() {
    const worker = await newestWorker();
    if (worker) {
      takeOver(worker);
      if (!(await reaches(worker, 'activated'))) throw new NoReply('offline');
    }
    location.reload();
  }
};
