import { memberOf, membersOnly } from '../accounts/caller';
import type { Routes } from '../services';
import { viewOf } from './access';
import * as schemas from './schemas';
import { listBills } from './list';

export const dashboardRoutes: Routes = async (app, { services }) => {
  app.addHook('onRequest', membersOnly(services));

  app.get('/bills', { schema: schemas.listBills }, async (request) =>
    listBills(services.db, memberOf(request).user.id, request.query),
  );

  app.post('/bills', { schema: schemas.createBill }, async (request) => {
    const host = memberOf(request);
    return viewOf(services, await services.bills.create(host, request.body), host);
  });
};
