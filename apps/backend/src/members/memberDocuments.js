import {
  canBeGuest,
  DomainError,
  getLocalDate,
  isBookableInstructor,
  isInstructorCurrent,
  isSoloEndorsed,
  isStaff,
  MEMBER_DEFAULTS,
  summarizeCurrency,
} from '@ramplight/domain';
import { memberFormSchema } from '@ramplight/domain/schemas';
import { compact, pick } from 'es-toolkit';
import { deleteRecord, readRecord, saveRecord, setRecord, updateRecord } from '../firestore/records.js';
import { writeSharedPhone } from '../instruction/studentRecords.js';
import { writeRosterEntry } from './roster.js';

// The only writer of the documents that derive from a member: memberProfiles, roster, instructors and membership.

const TEACHING_FIELDS = ['workingHours', 'teachingTypes'];

export function getMembershipsCollection({ firestore }, userId) {
  return firestore.collection('users').doc(userId).collection('memberships');
}

export function getMembershipRef(context, userId) {
  return getMembershipsCollection(context, userId).doc(context.organization.id);
}

export async function hasAnyMembership(context, userId) {
  return !(await getMembershipsCollection(context, userId).limit(1).get()).empty;
}

export function buildNewMember({ organization }, { id, ...values }) {
  const formValues = pick(values, Object.keys(memberFormSchema.shape));
  return { ...MEMBER_DEFAULTS, active: true, ...formValues, id, orgId: organization.id };
}

function getSoloEndorsed({ now, organization }, { role }, currency) {
  return isSoloEndorsed({ role, currency }, getLocalDate(now, organization.timezone));
}

function writeInstructor(transactionContext, member, currency) {
  const today = getLocalDate(transactionContext.now, transactionContext.organization.timezone);
  setRecord(transactionContext, 'instructors', {
    ...pick(member, ['id', 'fullName', ...TEACHING_FIELDS]),
    isCurrent: isInstructorCurrent({ role: member.role, currency }, today),
  });
}

/** `active` is copied because an inactive member can read only this document. The rules do not rely on the copy. */
export function writeMembership(transactionContext, { id, userId, active }) {
  transactionContext.transaction.set(getMembershipRef(transactionContext, userId), {
    memberId: id,
    organizationName: transactionContext.organization.name,
    active,
  });
}

/**
 * Writes a member with its derived documents. `before` is null for a new member. With `skipsRoster`, the caller runs
 * refreshRosterEntries after the commit.
 */
export function writeMember(
  transactionContext,
  { before, after, currency = summarizeCurrency(), skipsRoster = false },
) {
  const member = {
    ...after,
    canInstruct: isStaff(after) && after.canInstruct,
    calendarFeed: after.active ? after.calendarFeed : null,
    isGuest: after.isGuest && canBeGuest(after),
    soloEndorsed: getSoloEndorsed(transactionContext, after, currency),
  };
  saveRecord(transactionContext, 'members', member, before);
  const profile = {
    ...pick(member, ['id', 'fullName', 'role', 'canInstruct', 'active', 'soloEndorsed', 'isGuest', ...TEACHING_FIELDS]),
    isOnHold: member.hold !== null,
    // Instructors are warned at check-out that the number is missing, but may not read it.
    hasAccountNo: member.billingAccountNo !== null,
    currency,
  };
  setRecord(transactionContext, 'memberProfiles', profile);
  if (!skipsRoster) {
    writeRosterEntry(transactionContext, profile);
  }

  if (isBookableInstructor(member)) {
    writeInstructor(transactionContext, member, currency);
  } else if (isBookableInstructor(before)) {
    deleteRecord(transactionContext, 'instructors', member.id);
  }
  writeSharedPhone(transactionContext, { before, after: member });
  if (member.userId) {
    writeMembership(transactionContext, member);
  }
}

function updateProfile(transactionContext, profile, fields) {
  updateRecord(transactionContext, 'memberProfiles', { id: profile.id, ...fields });
  writeRosterEntry(transactionContext, profile, fields);
}

export function writeFlownTypes(transactionContext, profile, flownTypes) {
  updateRecord(transactionContext, 'memberProfiles', { id: profile.id, 'currency.flownTypes': flownTypes });
  writeRosterEntry(transactionContext, profile, { currency: { flownTypes } });
}

export function writeMemberCurrency(transactionContext, profile, currency) {
  const soloEndorsed = getSoloEndorsed(transactionContext, profile, currency);
  updateProfile(transactionContext, profile, { currency, soloEndorsed });
  // Every member listens to the instructors, and a write that changes nothing reaches no listener.
  if (isBookableInstructor(profile)) {
    writeInstructor(transactionContext, profile, currency);
  }
  if (soloEndorsed !== profile.soloEndorsed) {
    updateRecord(transactionContext, 'members', { id: profile.id, soloEndorsed });
  }
}

export function assertNotDeleted(member) {
  if (member.isDeleted) {
    throw new DomainError('not_found', 'Member was deleted', { memberId: member.id });
  }
}

export async function readUndeletedMember(transactionContext, memberId) {
  const member = await readRecord(transactionContext, 'members', memberId);
  assertNotDeleted(member);
  return member;
}

/** Returns { member, profile }, which writeMemberChange takes. */
export async function readMemberRecords(transactionContext, memberId) {
  const [member, profile] = await Promise.all([
    readUndeletedMember(transactionContext, memberId),
    readRecord(transactionContext, 'memberProfiles', memberId),
  ]);
  return { member, profile };
}

export function writeMemberChange(transactionContext, { member, profile }, changes) {
  writeMember(transactionContext, { before: member, after: { ...member, ...changes }, currency: profile.currency });
}

export function writeTeachingTypes(transactionContext, profile, teachingTypes) {
  updateProfile(transactionContext, profile, { teachingTypes });
  const collectionPaths = compact(['members', isBookableInstructor(profile) && 'instructors']);
  collectionPaths.forEach((collectionPath) =>
    updateRecord(transactionContext, collectionPath, { id: profile.id, teachingTypes }),
  );
}
