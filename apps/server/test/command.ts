import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
// Builds the server before the tests of any file that imports it.
import './processes';

const MAIN = fileURLToPath(new URL('../../../dist/server/main.js', import.meta.url));

/** Runs `receipt-splitting` to its end, with only these settings. */
export function runCommand(words, settings = {}, launcher = []) {
  const [program, ...rest] = [...launcher, process.execPath, MAIN, ...words];
  const env = { PORT: '0', PUBLIC_URL: 'http://localhost', ...settings };
  return new Promise((resolve) => {
    execFile(program, rest, { env, timeout: 50_000 }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });
}
