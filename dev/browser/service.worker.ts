import { fileAt, FILES_URL } from './opfs';

// Gives the app's files addresses, as file:// does on a phone, and cuts the network on demand.

interface ServiceWorkerScope {
  skipWaiting(): void;
  clients: { claim(): void };
  onmessage: (event: MessageEvent<{ online: boolean }>) => void;
  onfetch: (event: {
    request: Request;
    respondWith(response: Response | Promise<Response>): void;
  }) => void;
}
const scope = self as unknown as ServiceWorkerScope;
let online = true;

async function serveFile(path: string, range: string | null): Promise<Response> {
  const file = await fileAt(path).then(
    (handle) => handle.getFile(),
    () => null,
  );
  if (!file) return new Response(null, { status: 404 });
  const [first, last] = range?.match(/\d+/g)?.map(Number) ?? [];
  if (first === undefined) return new Response(file);
  const part = file.slice(first, last === undefined ? undefined : last + 1);
  const headers = { 'Content-Range': `bytes ${first}-${first + part.size - 1}/${file.size}` };
  return new Response(part, { status: 206, headers });
}

scope.skipWaiting();
scope.onmessage = ({ data }) => {
  online = data.online;
  scope.clients.claim();
};
scope.onfetch = (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== location.origin) {
    if (!online) event.respondWith(Response.error());
  } else if (pathname.startsWith(FILES_URL)) {
    event.respondWith(
      serveFile(
        decodeURIComponent(pathname.slice(FILES_URL.length)),
        event.request.headers.get('Range'),
      ),
    );
  }
};
