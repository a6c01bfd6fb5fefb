import { z } from 'zod';
import { NotFoundError } from '../../http/errors.ts';
import { defineRoute, type Route } from '../../http/route.ts';

const APP_ID = 'app.houselights';

/** The files by which iOS and Android verify that the app may open this server's links. */
export const appLinkRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    operationId: 'getAppleAppSiteAssociation',
    summary: 'Universal links; 404 without APPLE_TEAM_ID',
    tags: ['Pages'],
    authorization: 'public',
    response: z.record(z.string(), z.unknown()),
    handle({ context: { config } }) {
      if (!config.APPLE_TEAM_ID) {
        throw new NotFoundError('APPLE_TEAM_ID');
      }
      const components = [{ '/': '/invite/*' }, { '/': '/confirm' }];
      return {
        applinks: {
          details: [
            { appIDs: [`${config.APPLE_TEAM_ID}.${APP_ID}`], components },
          ],
        },
      };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    operationId: 'getAndroidAssetLinks',
    summary: 'App links; 404 without ANDROID_CERTIFICATE_FINGERPRINTS',
    tags: ['Pages'],
    authorization: 'public',
    response: z.array(z.record(z.string(), z.unknown())),
    handle({ context: { config } }) {
      const fingerprints = config.ANDROID_CERTIFICATE_FINGERPRINTS;
      if (fingerprints.length === 0) {
        throw new NotFoundError('ANDROID_CERTIFICATE_FINGERPRINTS');
      }
      return [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints: fingerprints,
          },
        },
      ];
    },
  }),
];
