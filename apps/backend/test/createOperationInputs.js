import { randomUUID } from 'node:crypto';
import { getBillingEndpoint } from '@ramplight/fakes/clients';
import { attemptDelivery } from '../src/billing/attemptDelivery.js';
import { previewCsv } from './importCsv.js';

const MARCH = { firstDate: '2027-03-01', lastDate: '2027-03-31' };

/** Creates a booking for each status that an operation starts from. Moves the clock to 11:00 today. */
async function createBookings({ school, admin, pilot, instructor, aircraftId }) {
  const bookGroundLesson = (member, ...times) =>
    school.addBooking(member, { memberId: pilot.id, instructorId: instructor.id, ...school.getInterval(...times) });
  async function completeLesson(...times) {
    const bookingId = await bookGroundLesson(admin, ...times, 0);
    await school.checkOut(bookingId);
    await school.checkIn(bookingId);
    return bookingId;
  }
  const unsent = await completeLesson('09:00', '09:30');
  const { bookingId: taught } = await school.callOperation(admin, 'recordFlight', {
    memberId: pilot.id,
    instructorId: admin.id,
    ...school.getInterval('10:00', '11:00', -2),
  });
  await school.callOperation(admin, 'saveBillingLink', { isEnabled: true, url: getBillingEndpoint(school.id).url });
  const bookingIds = {
    unsent,
    taught,
    completed: await completeLesson('09:30', '10:00'),
    started: await bookGroundLesson(admin, '10:00', '11:00', 0),
    checkedOut: await bookGroundLesson(admin, '11:00', '12:00', 0),
    cancelled: await bookGroundLesson(admin, '15:00', '16:00', 0),
    requested: await bookGroundLesson(pilot, '16:00', '17:00', 0),
    confirmed: await school.addBooking(admin, { memberId: pilot.id, aircraftId }),
    departing: await school.addBooking(admin, {
      memberId: (await school.addPilot()).id,
      aircraftId,
      ...school.getInterval('11:00', '12:00', 0),
    }),
  };
  bookingIds.flying = await school.addBooking(admin, {
    memberId: (await school.addPilot()).id,
    aircraftId: (await school.addAircraft({ registration: 'N9021E' })).id,
    ...school.getInterval('11:00', '12:00', 0),
  });
  const latePilot = await school.addPilot();
  const bookLatePilot = (...times) =>
    school.addBooking(admin, { memberId: latePilot.id, aircraftId, ...school.getInterval(...times, 0) });
  bookingIds.noShow = await bookLatePilot('09:00', '10:00');
  bookingIds.rescheduleId = randomUUID();
  const lateMove = { bookingId: await bookLatePilot('18:00', '19:00'), ...school.getInterval('18:00', '19:00', 5) };
  await school.callOperation(latePilot, 'rescheduleBooking', lateMove, bookingIds.rescheduleId);
  school.now = school.getInstant('11:00', 0);
  await school.callOperation(admin, 'markNoShow', { bookingId: bookingIds.noShow });
  await school.checkOut(bookingIds.flying);
  await school.checkOut(bookingIds.checkedOut);
  await school.callOperation(admin, 'cancelBooking', { bookingId: bookingIds.cancelled, reason: 'other' });
  return bookingIds;
}

async function rejectDelivery(school, bookingId) {
  const { taskId } = await school.readRecord('billingDeliveries', bookingId);
  const billingClient = { postDelivery: async () => ({ outcome: 'rejected', httpStatus: 400 }) };
  await attemptDelivery({ ...school.context, billingClient }, { orgId: school.id, bookingId, taskId });
}

/** Fills a scenario with one record of each kind. Returns, for each member operation, an input that the admin can send. */
export async function createOperationInputs(scenario) {
  const { school, admin, pilot, instructor, aircraftId } = scenario;
  const callAsAdmin = (operation, input) => school.callOperation(admin, operation, input);
  const freeTime = school.getInterval('10:00', '12:00', 2);
  const draft = { memberId: pilot.id, aircraftId, ...freeTime };
  const setupInputs = {
    updateMember: { memberId: admin.id, fullName: admin.fullName, role: 'admin', canInstruct: true },
    updateOrganization: {
      name: 'Summit Aero',
      cancelNoticeHours: 24,
      maxBookingHours: 8,
      maxDaysAhead: 60,
      requiresApproval: true,
      openingMinute: 420,
      closingMinute: 1140,
    },
    saveInspection: {
      aircraftId,
      kind: 'annual',
      label: 'Annual',
      basis: 'calendar',
      interval: 12,
      lastDate: '2027-01-05',
      isRequired: true,
    },
    saveUnavailability: { aircraftId, ...school.getInterval('10:00', '12:00', 3) },
    saveCurrencyDefinition: { label: 'Insurance', validity: 'date', entryRole: 'member', blocksSolo: false },
    saveCurrencyItem: { memberId: pilot.id, kind: 'day_landings', lastDate: '2027-03-01', count: 1 },
    recordEndorsement: { memberId: pilot.id, aircraftType: 'Cessna 172', date: '2027-03-01' },
    reportSquawk: { aircraftId, description: 'Landing light is out' },
    joinStandby: { aircraftId, ...freeTime },
    saveKeyInstructions: { aircraftId, text: 'Key box 3' },
    saveAnnouncement: {
      text: 'Runway 8 is closed',
      audience: 'everyone',
      lastDate: school.getDate(3),
      shouldEmail: true,
    },
    saveCalendarFeed: { token: randomUUID() },
    saveGuest: { fullName: 'Gil Ward', phone: '555-0100' },
  };
  const ids = {};
  const closureId = randomUUID();
  const closure = { ...school.getInterval('08:00', '18:00', 40), scope: 'solo_flights', shouldBlock: true };
  await school.callOperation(admin, 'closeForWeather', closure, closureId);
  for (const [operation, input] of Object.entries(setupInputs)) {
    Object.assign(ids, await callAsAdmin(operation, input));
  }
  const bookingIds = await createBookings(scenario);
  await rejectDelivery(school, bookingIds.completed);
  const invitee = await school.addMember({ userId: null });
  const otherAdmin = await school.addMember({ role: 'admin' });
  await school.callOperation(otherAdmin, 'requestDeletion');
  const { importJobId, rows } = await previewCsv(school, 'Name\nLena Wu');

  return {
    ...setupInputs,
    createAircraft: {
      registration: 'N734KT',
      type: 'PA-28',
      rateCode: 'PA28',
      status: 'available',
      requiresEndorsement: false,
      hobbs: 0,
      tach: 0,
    },
    updateAircraft: { aircraftId, changes: { rateCode: 'C172-DRY' } },
    resetMeter: { aircraftId, meter: 'hobbs', reading: 0 },
    setAircraftClasses: { aircraft: [{ aircraftId, aircraftClass: 'asel' }] },
    saveRecentExperienceRule: { aircraftType: 'DA40', dayCount: 60 },
    returnToService: { aircraftId },
    deleteInspection: { aircraftId, inspectionId: ids.inspectionId },
    updateSquawk: { squawkId: ids.squawkId, state: 'resolved' },
    closeForWeather: {
      ...school.getInterval('08:00', '18:00'),
      scope: 'all_flights',
      shouldBlock: true,
      affectedBookings: { bookingIds: [bookingIds.confirmed], shouldCancel: true },
    },
    shortenClosure: { unavailabilityId: closureId, ...school.getInterval('08:00', '12:00', 40) },
    deleteUnavailability: { unavailabilityId: ids.unavailabilityId },
    skipOccurrence: { unavailabilityId: ids.unavailabilityId, date: school.getDate(3) },
    getBillingLink: {},
    saveBillingLink: { isEnabled: true, url: getBillingEndpoint(school.id).url },
    saveInspection: { ...setupInputs.saveInspection, inspectionId: ids.inspectionId, isNewSignOff: true },
    saveCurrencyDefinition: { ...setupInputs.saveCurrencyDefinition, label: 'Club checkout' },
    settleDelivery: { bookingId: bookingIds.completed },
    sendUnsentFlights: { bookingIds: [bookingIds.unsent] },
    cancelBookings: { bookings: [{ bookingId: bookingIds.confirmed }], reason: 'maintenance' },
    keepResource: { bookingId: bookingIds.confirmed, resourceId: aircraftId, isKept: true },
    retryBilling: { bookingId: bookingIds.completed },
    createBooking: draft,
    previewSeries: { ...draft, weekCount: 2 },
    createSeries: { ...draft, weekIndexes: [0, 1] },
    cancelBooking: { bookingId: bookingIds.confirmed, reason: 'other', note: 'Car trouble' },
    updateBookingDetails: { bookingId: bookingIds.confirmed, destination: 'Sedona' },
    rescheduleBooking: { bookingId: bookingIds.confirmed, ...freeTime },
    reassignBooking: { bookingId: bookingIds.confirmed, instructorId: instructor.id },
    applyReplacements: { replacements: [{ bookingId: bookingIds.confirmed, instructorId: instructor.id }] },
    approveBooking: { bookingId: bookingIds.requested },
    declineBooking: { bookingId: bookingIds.requested },
    markNoShow: { bookingId: bookingIds.started },
    checkOutBooking: { bookingId: bookingIds.departing, hobbsOut: 1200, tachOut: 980, isEarlyConfirmed: true },
    undoCheckOut: { bookingId: bookingIds.checkedOut },
    extendBooking: { bookingId: bookingIds.checkedOut, endAt: school.getInstant('13:00', 0) },
    checkInBooking: { bookingId: bookingIds.checkedOut, instructorTime: 1 },
    correctReadings: { bookingId: bookingIds.completed, instructorTime: 0.5 },
    waiveLateCancel: { bookingId: bookingIds.cancelled },
    leaveStandby: { standbyId: ids.standbyId },
    deleteCurrencyDefinition: { definitionId: ids.definitionId },
    deleteCurrencyItem: { itemId: ids.itemId },
    verifyCurrencyItem: { itemId: ids.itemId },
    revokeEndorsement: { endorsementId: ids.endorsementId },
    createMember: { fullName: 'Sam Adler', role: 'pilot', email: 'sam@example.com' },
    saveWorkingHours: { memberId: instructor.id, workingHours: [{ weekday: 0, startMinute: 540, endMinute: 1020 }] },
    saveTeachingTypes: { memberId: instructor.id, teachingTypes: null },
    saveLessonNotes: { bookingId: bookingIds.taught, summary: 'Weight and balance' },
    setPhoneSharing: { sharesPhone: true },
    listIdleStudents: {},
    setGuest: { memberId: ids.memberId, isGuest: false },
    setHold: { memberId: pilot.id, reason: 'Unpaid invoice' },
    setSelfDispatch: { members: [{ memberId: pilot.id, canSelfDispatch: true }] },
    dismissHobbsGap: { aircraftId, gapId: bookingIds.departing },
    listAircraftFlights: { aircraftId, maxCount: 5 },
    correctOutReadings: { bookingId: bookingIds.flying, hobbsOut: 1200.4, tachOut: 980 },
    recordFlight: { memberId: pilot.id, instructorId: instructor.id, ...school.getInterval('10:00', '11:00', -1) },
    setAccountNo: { memberId: pilot.id, billingAccountNo: '00123' },
    inviteMembers: { memberIds: [invitee.id] },
    revokeInvite: { memberId: invitee.id },
    requestDeletion: {},
    withdrawDeletion: {},
    recordDeletionRequest: { memberId: pilot.id },
    removeDeletionRequest: { memberId: otherAdmin.id },
    deleteAnnouncement: { announcementId: ids.announcementId },
    completeDeletion: { memberId: otherAdmin.id },
    previewImport: { fileName: 'people.csv', contentBase64: btoa('Name\nLena Wu') },
    commitImport: { importJobId, rows },
    exportMembers: {},
    exportFlights: MARCH,
    getReport: MARCH,
    listReportEntries: { ...MARCH, filter: { figure: 'ground' } },
    exportReport: { ...MARCH, list: 'instructors' },
    waiveNoShow: { bookingId: bookingIds.noShow },
    waiveLateReschedule: { rescheduleId: bookingIds.rescheduleId },
  };
}
