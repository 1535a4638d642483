#!/usr/bin/env node
import { resolve } from 'node:path';
import manifest from '../../../package.json';
import { buildServer, listeningPort } from './app';
import { backUp } from './db/backup';
import { copyToPostgres } from './db/copy';
import { holdDataFolder } from './db/dataFolder';
import { HELP, startFailure, startNotice, usageFailure } from './terminalText';
import { readSettings } from './settings';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl) process.once('exit', holdDataFolder(settings.dataDir));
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

function backUpTo(file: string): void {
  const target = resolve(file);
  backUp(readSettings(process.env), target);
  console.log(`Backed up to ${target}`);
}

async function copy(): Promise<void> {
  const rows = await copyToPostgres(readSettings(process.env));
  console.log(`Copied ${rows} rows. Start the server with this DATABASE_URL.`);
}

async function main(words: string[]): Promise<void> {
  const [first, file] = words;
  if (words.length === 0) await serve();
  else if (words.includes('--help') || words.includes('-h')) console.log(HELP);
  else if (words.length === 1 && (first === '--version' || first === '-v'))
    console.log(manifest.version);
  else if (words.length === 2 && first === 'backup' && file && !file.startsWith('-'))
    backUpTo(file);
  else if (words.length === 1 && first === 'copy-to-postgres') await copy();
  else throw new Error(usageFailure(words));
}

try {
  await main(process.argv.slice(2));
} catch (error) {
  console.error(startFailure(error));
  process.exitCode = 1;
}
