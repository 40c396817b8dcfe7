import { Router } from 'express';

import type { Dependencies } from '../dependencies';

/** Serves the files by which iOS and Android let the app use the domain's passkeys. */
export function createAssociationRoutes(dependencies: Pick<Dependencies, 'passkeyConfig'>): Router {
  return Router()
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      const iosAppId = dependencies.passkeyConfig.getRelyingParty()?.iosAppId;
      if (!iosAppId) return void response.sendStatus(404);
      response.json({ webcredentials: { apps: [iosAppId] } });
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      const androidApp = dependencies.passkeyConfig.getRelyingParty()?.androidApp;
      if (!androidApp) return void response.sendStatus(404);
      response.json([
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: androidApp.packageName,
            sha256_cert_fingerprints: androidApp.certificateFingerprints,
          },
        },
      ]);
    });
}
