// The only script in the page's first response, ahead of the markup. It fetches the rest.
import { shieldDoubleTaps } from './doubleTap';
import { takeEarlyTaps } from './taps';

const RETRY_MS = 2000;

/** A browser remembers an import that failed, so each further attempt has an address of its own. */
function loadPage(attempt: number): void {
  const addressOf = (id: string): string => (document.getElementById(id) as HTMLLinkElement).href;
  Promise.all([
    import(/* @vite-ignore */ addressOf('script') + (attempt ? `?${attempt}` : '')),
    fetch(addressOf('words')).then((answer) => (answer.ok ? answer.json() : Promise.reject())),
  ]).then(
    ([page, words]) => (page as typeof import('../main')).start(words),
    () => setTimeout(loadPage, RETRY_MS, attempt + 1),
  );
}

shieldDoubleTaps();
takeEarlyTaps();
// The server's markup is painted first.
addEventListener('DOMContentLoaded', () => requestAnimationFrame(() => setTimeout(loadPage, 0, 0)));
