// Tokens that this device has given up, kept until the server has revoked them.
import { reportError } from '@/config/reportError';
import { readVault, writeVault } from './tokenVault';

let tokens: string[] = [];

async function keep(next: string[]): Promise<void> {
  tokens = next;
  await writeVault('retired', next.join(' ')).catch(reportError);
}

export async function restoreRetiredTokens(): Promise<void> {
  tokens = (await readVault('retired'))?.split(' ') ?? [];
}

export const retiredTokens = (): string[] => tokens;

export const retireToken = (token: string): Promise<void> => keep([...tokens, token]);

export const forgetToken = (token: string): Promise<void> =>
  keep(tokens.filter((other) => other !== token));
