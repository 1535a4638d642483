import { memberOf, membersOnly } from '../accounts/caller';
import type { Routes } from '../services';
import { viewOf } from './access';
import * as calls from './calls';
import { listBills } from './list';

export const dashboardRoutes: Routes = async (app, { services }) => {
  app.addHook('onRequest', membersOnly(services));

  app.get('/bills', { schema: calls.listBills }, async (request) =>
    listBills(services.db, memberOf(request).user.id, request.query),
  );

  app.post('/bills', { schema: calls.createBill }, async (request) => {
    const host = memberOf(request);
    return viewOf(services, await services.bills.create(host, request.body), host);
  });
};
