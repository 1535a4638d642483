#!/usr/bin/env node
import { parseArgs } from 'node:util';
import manifest from '../../../package.json';
import { buildServer, listeningPort } from './app';
import { HELP, startFailure, startNotice } from './messages';
import { readSettings } from './settings';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const app = await buildServer(settings);
  try {
    await app.listen({ port: settings.port, host: settings.host });
  } catch (error) {
    await app.close();
    throw error;
  }
  // Ctrl-C can arrive twice, from the terminal and from npm.
  let closing: Promise<unknown> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (closing ??= app.close()));
  }
  console.log(startNotice(settings, listeningPort(app) ?? settings.port));
}

try {
  const { values } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help) console.log(HELP);
  else if (values.version) console.log(manifest.version);
  else await serve();
} catch (error) {
  console.error(startFailure(error));
  process.exitCode = 1;
}
