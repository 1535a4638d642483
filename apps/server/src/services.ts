import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { BillService } from './bills/service';
import type { Storage } from './db/storage';
import type { Foundation } from './http/foundation';
import type { Rooms } from './live/rooms';

/** What routes are built from. */
export interface Services extends Foundation {
  storage: Storage;
  bills: BillService;
  rooms: Rooms;
  shareUrl(shareCode: string): string;
}

export type Routes = FastifyPluginAsyncZod<{ services: Services }>;
