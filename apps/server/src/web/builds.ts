import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Refused } from '../http/errors';

/** The `index.html` of a web build, or undefined where it has not been built. */
export function readIndex(buildDir: string): string | undefined {
  const path = join(buildDir, 'index.html');
  return existsSync(path) ? readFileSync(path, 'utf8') : undefined;
}

const NOT_BUILT = { 'The app': 'appNotBuilt', 'The guest page': 'guestPageNotBuilt' } as const;

export function notBuilt(what: keyof typeof NOT_BUILT): Refused {
  return new Refused({ status: 503, code: 'not_built', reason: NOT_BUILT[what] });
}
