import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { BillService } from './bills/service';
import type { Db } from './db/tables';
import type { RateLimits } from './http/rateLimits';
import type { Rooms } from './live/rooms';
import type { Settings } from './settings';

/** What routes are built from. */
export interface Services {
  settings: Settings;
  db: Db;
  bills: BillService;
  rooms: Rooms;
  limits: RateLimits;
  shareUrl(shareCode: string): string;
}

export type Routes = FastifyPluginAsyncZod<{ services: Services }>;
