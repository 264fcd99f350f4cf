import { renderCalendarFeed } from '../calendar/renderCalendarFeed.js';
import { getDeletionConfirmationPage, getDeletionFormPage } from '../deletion/deletionPages.js';
import { renderMessagePage } from '../mail/renderMessagePage.js';
import { buildPrivacyPageText } from '../text/pageText.js';
import { buildAssociationFiles, getLinkPage, LINK_PATHS } from './linkPages.js';

const FEED_PATH = /^\/calendar\/(?<orgId>[a-z\d][\w-]{0,99})\/(?<memberId>[a-z\d][\w-]{0,99})\/(?<token>[\w-]+)\.ics$/i;

function getPrivacyPage({ privacyContact, linkBaseUrl }) {
  return { ...buildPrivacyPageText(privacyContact), url: `${linkBaseUrl}/delete` };
}

const PAGES_BY_PATH = new Map([
  ...LINK_PATHS.map((path) => [path, getLinkPage]),
  ['/privacy', getPrivacyPage],
  ['/delete', getDeletionFormPage],
  ['/delete/confirm', getDeletionConfirmationPage],
]);

/** Serves the association files, the web pages and the calendar feeds. `services` include the parameters that they name. */
export async function serveWebRequest(services, request, response) {
  const associationFile = buildAssociationFiles(services)[request.path];
  if (associationFile) {
    response.json(associationFile);
    return;
  }
  // The URL can hold a secret, so it is neither cached nor sent on as a referrer.
  response.set({
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  });
  const getPage = PAGES_BY_PATH.get(request.path);
  if (getPage) {
    response.send(renderMessagePage(await getPage(services, request)));
    return;
  }
  const feedIds = FEED_PATH.exec(request.path)?.groups;
  const feed = feedIds && (await renderCalendarFeed(services, feedIds));
  if (feed) {
    response.type('text/calendar').send(feed);
  } else {
    response.sendStatus(404);
  }
}
