import { phone } from './phone';

// An idle service worker is stopped after 30 s, and would forget that the network is off.
const REMIND_MS = 10_000;

export async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  const claimed = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await serviceWorker.register('/service.worker.js');
  const registration = await serviceWorker.ready;
  const tell = () =>
    registration.active?.postMessage({ online: phone.getState().network !== 'off' });
  tell();
  phone.subscribe(tell);
  setInterval(tell, REMIND_MS);
  if (!serviceWorker.controller) await claimed;
}
