import { defineOperation } from './operations';

/** The announcements that run on or after `fromDate`. Only staff can omit `audiences`. */
export function getAnnouncementsQuery(fromDate, audiences) {
  return {
    collectionPath: 'announcements',
    filters: [['lastDate', '>=', fromDate], ...(audiences ? [['audience', 'in', audiences]] : [])],
    order: ['lastDate'],
    storageKey: audiences ? 'own' : 'all',
  };
}

/** Adds or edits an announcement, and with `shouldEmail` notifies its audience. */
export const saveAnnouncement = defineOperation('saveAnnouncement', { isBulk: true });

/** Removes an announcement. */
export const deleteAnnouncement = defineOperation('deleteAnnouncement');
