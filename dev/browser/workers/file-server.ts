// A service worker that gives stored files URLs, as `file://` does on the phone.
import { FILE_URL_PREFIX, readFile } from '../private-files';

interface FetchEvent {
  request: Request;
  respondWith(response: Promise<Response>): void;
}

declare const self: {
  clients: { claim(): Promise<void> };
  addEventListener(type: 'fetch', listener: (event: FetchEvent) => void): void;
  addEventListener(type: 'message', listener: () => void): void;
};

self.addEventListener('message', () => void self.clients.claim());

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (!pathname.startsWith(FILE_URL_PREFIX)) return;
  event.respondWith(
    readFile(decodeURIComponent(pathname.slice(FILE_URL_PREFIX.length))).then(
      (file) => new Response(file),
      () => new Response(null, { status: 404 }),
    ),
  );
});
