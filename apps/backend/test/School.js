import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { addDaysToDate, getInstant, getLocalDate, summarizeCurrency } from '@ramplight/domain';
import { saveCurrencyItemSchema } from '@ramplight/domain/schemas';
import { compact } from 'es-toolkit';
import { refreshOrganizationCurrency } from '../src/currency/refreshOrganizationCurrency.js';
import { buildEnteredItem } from '../src/currency/saveCurrencyItem.js';
import {
  findRecord,
  getCollection,
  getOrganizationRef,
  loadOrganizationContext,
  queryRecords,
  runTransaction,
  setRecord,
} from '../src/firestore/records.js';
import { buildNewMember, writeMember } from '../src/members/memberDocuments.js';
import { buildNewOrganization } from '../src/organizations/buildNewOrganization.js';
import { routeMemberRequest, routePublicRequest } from '../src/requests/routeRequest.js';

/**
 * One organization on the emulators. It runs the backend's real operations in this process, with a clock that the
 * caller controls through `now`. Every test layer, the demo data and the benchmark build their data with it.
 */
export class School {
  /** The instant that operations see. Null means the real time. */
  now = null;

  static async create(services, { now = null, admin, ...fields } = {}) {
    const school = new School();
    const { id = randomUUID(), ...data } = {
      ...buildNewOrganization({ name: 'Cedar Ridge Aviation', timezone: 'America/New_York' }),
      ...fields,
    };
    Object.assign(school, { services, now, id, organization: { ...data, id } });
    await getOrganizationRef(school.context).set(data);
    school.admin = await school.addMember({ role: 'admin', fullName: 'Avery Stone', ...admin });
    return school;
  }

  get context() {
    return { ...this.services, organization: this.organization, now: this.now ?? Date.now() };
  }

  /** Returns the context with the organization as it is stored now. */
  loadContext() {
    return loadOrganizationContext(this.context, this.id);
  }

  /** Returns the local date `dayOffset` days after today. */
  getDate(dayOffset = 0) {
    return addDaysToDate(getLocalDate(this.context.now, this.organization.timezone), dayOffset);
  }

  /** Returns the instant of a wall time such as '10:30', tomorrow unless `dayOffset` says otherwise. */
  getInstant(wallTime, dayOffset = 1) {
    const [hour, minute] = wallTime.split(':').map(Number);
    return getInstant(this.getDate(dayOffset), hour * 60 + minute, this.organization.timezone);
  }

  getInterval(startTime, endTime, dayOffset = 1) {
    return { startAt: this.getInstant(startTime, dayOffset), endAt: this.getInstant(endTime, dayOffset) };
  }

  callOperation(member, operation, input = {}, requestId = randomUUID()) {
    const { organization, ...services } = this.context;
    return routeMemberRequest(services, {
      auth: member && { uid: member.userId },
      data: { operation, orgId: this.id, requestId, input },
    });
  }

  callPublicOperation(operation, input, { user, requestId = randomUUID() } = {}) {
    const { organization, ...services } = this.context;
    return routePublicRequest(services, {
      auth: user && {
        uid: user.userId,
        token: { email: user.email, auth_time: (user.signedInAt ?? services.now) / 1000 },
      },
      data: { operation, requestId, input },
    });
  }

  /** Runs this organization's part of the daily job. */
  async runCurrencyJob() {
    await refreshOrganizationCurrency(await this.loadContext());
  }

  readRecord(collectionPath, id) {
    return findRecord(this.context, collectionPath, id);
  }

  listRecords(collectionPath) {
    return queryRecords(this.context, getCollection(this.context, collectionPath));
  }

  /**
   * Adds a member who has accepted their invite. With `password`, they also get an Auth user and can sign in. The items
   * of `itemInputs` are written in the same commit, because the queries of saveCurrencyItem deadlock on the emulator with
   * those of other tests.
   */
  async addMember({ password, userId = randomUUID(), itemInputs = [], ...fields } = {}) {
    const id = randomUUID();
    const defaults = {
      id,
      fullName: 'Maya Chen',
      role: 'pilot',
      email: `${id.slice(0, 13)}@example.com`,
      billingAccountNo: id.slice(0, 6),
    };
    const member = { ...buildNewMember(this.context, { ...defaults, ...fields }), userId };
    if (password) {
      await this.services.auth.createUser({ uid: userId, email: member.email, password });
    }
    const items = itemInputs.map((itemInput) => this.buildItem(member, itemInput));
    await runTransaction(this.context, async (transactionContext) => {
      items.forEach((item) => setRecord(transactionContext, 'currencyItems', item));
      writeMember(transactionContext, { before: null, after: member, currency: summarizeCurrency({ items }) });
    });
    return { ...member, password };
  }

  /** A member who can sign in enters their own item, and the admin that of anyone else. */
  buildItem(member, itemInput) {
    const author = member.userId && member.active ? member : this.admin;
    const input = saveCurrencyItemSchema.parse({ memberId: member.id, ...itemInput });
    return buildEnteredItem({ ...this.context, member: author, requestId: randomUUID() }, input);
  }

  /** Revokes the member's sessions and links. It waits first, because Auth compares their times in whole seconds. */
  async resetPassword(member, password = 'another-password') {
    await delay(1000);
    await this.services.auth.updateUser(member.userId, { password });
  }

  /** Adds a member with a medical and a flight review. A null date leaves that item out. */
  addPilot({ medicalExpiresAt = this.getDate(400), flightReviewDate = this.getDate(-100), ...fields } = {}) {
    const itemInputs = compact([
      medicalExpiresAt && { kind: 'medical', medicalClass: 'third', expiresAt: medicalExpiresAt },
      flightReviewDate && { kind: 'flight_review', lastDate: flightReviewDate },
    ]);
    return this.addMember({ ...fields, itemInputs });
  }

  /** Adds a pilot who may check out their own flights, with verified items. */
  async addSelfDispatcher(fields) {
    const pilot = await this.addPilot({ canSelfDispatch: true, ...fields });
    await this.verifyItems(pilot);
    return pilot;
  }

  async verifyItems(member) {
    for (const { id } of (await this.readRecord('memberProfiles', member.id)).currency.unverifiedItems) {
      await this.callOperation(this.admin, 'verifyCurrencyItem', { itemId: id });
    }
  }

  async addAircraft(fields = {}) {
    const input = {
      registration: 'N172SP',
      type: 'Cessna 172',
      rateCode: 'C172-WET',
      status: 'available',
      aircraftClass: 'asel',
      hasTailwheel: false,
      requiresEndorsement: false,
      hobbs: 1200,
      tach: 980,
      ...fields,
    };
    const { aircraftId } = await this.callOperation(this.admin, 'createAircraft', input);
    return { ...input, id: aircraftId };
  }

  /** Books 10:00–12:00 tomorrow unless `input` has its own times. Returns the booking id. */
  async addBooking(member, input) {
    const { bookingId } = await this.callOperation(member, 'createBooking', {
      ...this.getInterval('10:00', '12:00'),
      ...input,
    });
    return bookingId;
  }

  /** Checks a booking out as the admin, at the default aircraft's readings. */
  checkOut(bookingId, input) {
    return this.callOperation(this.admin, 'checkOutBooking', {
      bookingId,
      hobbsOut: 1200,
      tachOut: 980,
      isEarlyConfirmed: true,
      ...input,
    });
  }

  /** Checks a booking out at its start and in at its end. The clock is left as it was. */
  async completeFlight(bookingId, readings) {
    const { startAt, endAt } = await this.readRecord('bookings', bookingId);
    const { now } = this;
    this.now = startAt;
    await this.checkOut(bookingId, readings);
    this.now = endAt;
    await this.checkIn(bookingId, readings);
    this.now = now;
  }

  checkIn(bookingId, input) {
    return this.callOperation(this.admin, 'checkInBooking', { bookingId, hobbsIn: 1201.5, tachIn: 981.2, ...input });
  }
}
