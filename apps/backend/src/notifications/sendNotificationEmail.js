import { isChannelEnabled } from '@ramplight/domain';
import * as logger from 'firebase-functions/logger';
import { findRecord, getCollection, loadOrganizationContext, readRecord } from '../firestore/records.js';
import { buildLinkUrl } from '../links/buildLinkUrl.js';
import { isAddressRefused, isPermanentFailure } from '../mail/mailer.js';
import { recordRefusedEmail } from '../members/recordRefusedEmail.js';
import { buildNotificationEmailText, buildPlainEmailText } from '../text/emailText.js';

function shouldSendEmail({ category }, member, preferences) {
  // Imported members have no login until they are invited, and a currency reminder must not be their first e-mail.
  const isReachable =
    (member.active || category === 'account') &&
    Boolean(member.email) &&
    (category !== 'currency' || Boolean(member.userId));
  return isReachable && isChannelEnabled(preferences, category, 'Email');
}

/** E-mails a notification if its member allows it. A temporary SMTP failure throws, which makes the trigger retry. */
export async function sendNotificationEmail(services, { orgId, notificationId }) {
  const context = await loadOrganizationContext(services, orgId);
  const notification = await findRecord(context, 'notifications', notificationId);
  if (!notification || notification.emailedAt) {
    return;
  }
  const [member, preferences] = await Promise.all([
    readRecord(context, 'members', notification.memberId),
    findRecord(context, 'preferences', notification.memberId),
  ]);
  if (!shouldSendEmail(notification, member, preferences)) {
    return;
  }
  const message = member.userId
    ? {
        ...buildNotificationEmailText(context.organization, notification),
        // The id tells the app a new link from one that Android repeats.
        url: buildLinkUrl(context, 'notification', { ...notification.target, orgId, notificationId }),
      }
    : buildPlainEmailText(context.organization, notification);
  try {
    await context.mailer.sendEmail({ ...message, to: member.email });
  } catch (error) {
    if (isAddressRefused(error)) {
      await recordRefusedEmail(context, member);
    } else if (isPermanentFailure(error)) {
      logger.error(
        `Notification e-mail was rejected: notificationId=${notificationId}, responseCode=${error.responseCode}`,
      );
    } else {
      throw error;
    }
    return;
  }
  await getCollection(context, 'notifications').doc(notificationId).update({ emailedAt: context.now });
  if (member.refusedEmail) {
    await getCollection(context, 'members').doc(member.id).update({ refusedEmail: null });
  }
}
