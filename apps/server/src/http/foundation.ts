import type { Db } from '../db/tables';
import type { Settings } from '../settings';
import type { RateLimits } from './rateLimits';

/** What any request may need, before accounts and bills come into it. */
export interface Foundation {
  settings: Settings;
  db: Db;
  limits: RateLimits;
}
