import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Refused } from '../http/errors';

/** The `index.html` of a web build, or undefined where it has not been built. */
export function readIndex(buildDir: string): string | undefined {
  const path = join(buildDir, 'index.html');
  return existsSync(path) ? readFileSync(path, 'utf8') : undefined;
}

export function notBuilt(what: string): Refused {
  const message = `${what} has not been built. Start the server with npm start.`;
  return new Refused({ status: 503, code: 'not_built', message });
}
