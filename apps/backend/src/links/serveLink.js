import { renderMessagePage } from '../mail/renderMessagePage.js';
import { LINK_PAGE_TEXT } from '../text/userText.js';

const LINK_PATHS = ['/open/invite', '/open/sign-in', '/open/reset-password', '/open/notification'];

function buildAssociationFiles({ appIdentifier, appleTeamId, androidFingerprints }) {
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

/** Serves the iOS and Android association files, and the page that forwards an e-mailed link to the app's scheme. */
export function serveLink(request, response, appConfiguration) {
  const associationFile = buildAssociationFiles(appConfiguration)[request.path];
  if (associationFile) {
    response.json(associationFile);
    return;
  }
  if (!LINK_PATHS.includes(request.path)) {
    response.sendStatus(404);
    return;
  }
  // The URL holds a secret, so it is neither cached nor sent on as a referrer.
  response.set({
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
  });
  response.send(
    renderMessagePage({
      ...LINK_PAGE_TEXT,
      url: `ramplight:/${request.path}?${new URLSearchParams(request.query)}`,
      shouldRedirect: true,
    }),
  );
}
