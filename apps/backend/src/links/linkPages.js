import { LINK_PAGE_TEXT } from '../text/pageText.js';

export const LINK_PATHS = ['invite', 'sign-in', 'reset-password', 'change-email', 'notification'].map(
  (name) => `/open/${name}`,
);

/** Returns, by path, the files with which iOS and Android let the app open its links. */
export function buildAssociationFiles({ appIdentifier, appleTeamId, androidFingerprints }) {
  return {
    '/.well-known/apple-app-site-association': {
      applinks: { details: [{ appIDs: [`${appleTeamId}.${appIdentifier}`], components: [{ '/': '/open/*' }] }] },
    },
    '/.well-known/assetlinks.json': [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appIdentifier,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ],
  };
}

/** Returns the page that forwards an e-mailed link to the app's scheme. */
export function getLinkPage(services, { path, query }) {
  return { ...LINK_PAGE_TEXT, url: `ramplight:/${path}?${new URLSearchParams(query)}`, shouldRedirect: true };
}
