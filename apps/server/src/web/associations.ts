import type { Routes } from '../services';

/** The files by which phones learn that this server's links and passkeys belong to the app. */
export const associations: Routes = async (app, { services }) => {
  const { id, appleTeamId, androidCertificates } = services.settings.providers.apps;
  const appIDs = id && appleTeamId ? [`${appleTeamId}.${id}`] : [];

  app.get('/.well-known/apple-app-site-association', async () => ({
    applinks: { details: appIDs.length > 0 ? [{ appIDs, components: [{ '/': '/b/*' }] }] : [] },
    webcredentials: { apps: appIDs },
  }));

  app.get('/.well-known/assetlinks.json', async () =>
    id && androidCertificates.length > 0
      ? [
          {
            relation: [
              'delegate_permission/common.handle_all_urls',
              'delegate_permission/common.get_login_creds',
            ],
            target: {
              namespace: 'android_app',
              package_name: id,
              sha256_cert_fingerprints: androidCertificates,
            },
          },
        ]
      : [],
  );
};
