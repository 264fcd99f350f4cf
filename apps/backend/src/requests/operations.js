import * as confirmEmailChange from '../accounts/confirmEmailChange.js';
import * as recordTokenRevocation from '../accounts/recordTokenRevocation.js';
import * as requestEmailChange from '../accounts/requestEmailChange.js';
import * as sendPasswordResetEmail from '../accounts/sendPasswordResetEmail.js';
import * as sendSignInLinkToEmail from '../accounts/sendSignInLinkToEmail.js';
import * as createAircraft from '../aircraft/createAircraft.js';
import * as deleteInspection from '../aircraft/deleteInspection.js';
import * as dismissHobbsGap from '../aircraft/dismissHobbsGap.js';
import * as listAircraftFlights from '../aircraft/listAircraftFlights.js';
import * as resetMeter from '../aircraft/resetMeter.js';
import * as returnToService from '../aircraft/returnToService.js';
import * as saveInspection from '../aircraft/saveInspection.js';
import * as saveKeyInstructions from '../aircraft/saveKeyInstructions.js';
import * as setAircraftClasses from '../aircraft/setAircraftClasses.js';
import * as updateAircraft from '../aircraft/updateAircraft.js';
import * as deleteAnnouncement from '../announcements/deleteAnnouncement.js';
import * as saveAnnouncement from '../announcements/saveAnnouncement.js';
import * as closeForWeather from '../availability/closeForWeather.js';
import * as deleteUnavailability from '../availability/deleteUnavailability.js';
import * as saveUnavailability from '../availability/saveUnavailability.js';
import * as shortenClosure from '../availability/shortenClosure.js';
import * as skipOccurrence from '../availability/skipOccurrence.js';
import * as getBillingLink from '../billing/getBillingLink.js';
import * as retryBilling from '../billing/retryBilling.js';
import * as saveBillingLink from '../billing/saveBillingLink.js';
import * as sendUnsentFlights from '../billing/sendUnsentFlights.js';
import * as settleDelivery from '../billing/settleDelivery.js';
import * as cancelBooking from '../bookings/cancelBooking.js';
import * as cancelBookings from '../bookings/cancelBookings.js';
import * as createBooking from '../bookings/createBooking.js';
import * as rescheduleBooking from '../bookings/rescheduleBooking.js';
import * as updateBookingDetails from '../bookings/updateBookingDetails.js';
import * as saveCalendarFeed from '../calendar/saveCalendarFeed.js';
import * as deleteCurrencyDefinition from '../currency/deleteCurrencyDefinition.js';
import * as deleteCurrencyItem from '../currency/deleteCurrencyItem.js';
import * as recordEndorsement from '../currency/recordEndorsement.js';
import * as revokeEndorsement from '../currency/revokeEndorsement.js';
import * as saveCurrencyDefinition from '../currency/saveCurrencyDefinition.js';
import * as saveCurrencyItem from '../currency/saveCurrencyItem.js';
import * as saveRecentExperienceRule from '../currency/saveRecentExperienceRule.js';
import * as verifyCurrencyItem from '../currency/verifyCurrencyItem.js';
import * as completeDeletion from '../deletion/completeDeletion.js';
import * as recordDeletionRequest from '../deletion/recordDeletionRequest.js';
import * as removeDeletionRequest from '../deletion/removeDeletionRequest.js';
import * as requestDeletion from '../deletion/requestDeletion.js';
import * as withdrawDeletion from '../deletion/withdrawDeletion.js';
import * as applyReplacements from '../dispatch/applyReplacements.js';
import * as approveBooking from '../dispatch/approveBooking.js';
import * as checkInBooking from '../dispatch/checkInBooking.js';
import * as checkOutBooking from '../dispatch/checkOutBooking.js';
import * as correctOutReadings from '../dispatch/correctOutReadings.js';
import * as correctReadings from '../dispatch/correctReadings.js';
import * as declineBooking from '../dispatch/declineBooking.js';
import * as extendBooking from '../dispatch/extendBooking.js';
import * as keepResource from '../dispatch/keepResource.js';
import * as markNoShow from '../dispatch/markNoShow.js';
import * as reassignBooking from '../dispatch/reassignBooking.js';
import * as recordFlight from '../dispatch/recordFlight.js';
import * as undoCheckOut from '../dispatch/undoCheckOut.js';
import * as waiveLateCancel from '../dispatch/waiveLateCancel.js';
import * as waiveLateReschedule from '../dispatch/waiveLateReschedule.js';
import * as waiveNoShow from '../dispatch/waiveNoShow.js';
import * as exportFlights from '../export/exportFlights.js';
import * as exportMembers from '../export/exportMembers.js';
import * as commitImport from '../import/commitImport.js';
import * as previewImport from '../import/previewImport.js';
import * as listIdleStudents from '../instruction/listIdleStudents.js';
import * as saveLessonNotes from '../instruction/saveLessonNotes.js';
import * as saveTeachingTypes from '../instruction/saveTeachingTypes.js';
import * as saveWorkingHours from '../instruction/saveWorkingHours.js';
import * as setPhoneSharing from '../instruction/setPhoneSharing.js';
import * as acceptInvite from '../invites/acceptInvite.js';
import * as getInvite from '../invites/getInvite.js';
import * as inviteMembers from '../invites/inviteMembers.js';
import * as revokeInvite from '../invites/revokeInvite.js';
import * as getPolicyUrl from '../links/getPolicyUrl.js';
import * as createMember from '../members/createMember.js';
import * as saveGuest from '../members/saveGuest.js';
import * as setAccountNo from '../members/setAccountNo.js';
import * as setGuest from '../members/setGuest.js';
import * as setHold from '../members/setHold.js';
import * as setSelfDispatch from '../members/setSelfDispatch.js';
import * as updateMember from '../members/updateMember.js';
import * as updateOrganization from '../organizations/updateOrganization.js';
import * as exportReport from '../reports/exportReport.js';
import * as getReport from '../reports/getReport.js';
import * as listReportEntries from '../reports/listReportEntries.js';
import * as createSeries from '../series/createSeries.js';
import * as previewSeries from '../series/previewSeries.js';
import * as reportSquawk from '../squawks/reportSquawk.js';
import * as updateSquawk from '../squawks/updateSquawk.js';
import * as joinStandby from '../standby/joinStandby.js';
import * as leaveStandby from '../standby/leaveStandby.js';
import * as getServerTime from './getServerTime.js';

// An operation is a module that exports `inputSchema`, a handler under the operation's name and, for members,
// `allowedRoles`. With `allowsMaintainers`, a member with `canMaintain` may call it whatever their role, and with
// `allowsInactive`, so may an inactive member.

export const MEMBER_OPERATIONS = {
  createAircraft,
  deleteInspection,
  resetMeter,
  returnToService,
  saveInspection,
  dismissHobbsGap,
  listAircraftFlights,
  saveKeyInstructions,
  setAircraftClasses,
  updateAircraft,
  closeForWeather,
  shortenClosure,
  deleteUnavailability,
  saveUnavailability,
  skipOccurrence,
  getBillingLink,
  retryBilling,
  saveBillingLink,
  sendUnsentFlights,
  settleDelivery,
  cancelBooking,
  cancelBookings,
  createBooking,
  rescheduleBooking,
  updateBookingDetails,
  deleteCurrencyDefinition,
  deleteCurrencyItem,
  recordEndorsement,
  revokeEndorsement,
  saveCurrencyDefinition,
  saveCurrencyItem,
  saveRecentExperienceRule,
  verifyCurrencyItem,
  completeDeletion,
  requestDeletion,
  withdrawDeletion,
  recordDeletionRequest,
  removeDeletionRequest,
  saveAnnouncement,
  deleteAnnouncement,
  saveCalendarFeed,
  applyReplacements,
  approveBooking,
  checkInBooking,
  checkOutBooking,
  correctReadings,
  correctOutReadings,
  recordFlight,
  declineBooking,
  extendBooking,
  keepResource,
  markNoShow,
  reassignBooking,
  undoCheckOut,
  waiveLateCancel,
  waiveLateReschedule,
  waiveNoShow,
  exportFlights,
  exportMembers,
  commitImport,
  previewImport,
  listIdleStudents,
  saveLessonNotes,
  saveTeachingTypes,
  saveWorkingHours,
  setPhoneSharing,
  inviteMembers,
  revokeInvite,
  createMember,
  setAccountNo,
  saveGuest,
  setGuest,
  setHold,
  setSelfDispatch,
  updateMember,
  updateOrganization,
  exportReport,
  getReport,
  listReportEntries,
  createSeries,
  previewSeries,
  reportSquawk,
  updateSquawk,
  joinStandby,
  leaveStandby,
};

export const PUBLIC_OPERATIONS = {
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  recordTokenRevocation,
  requestEmailChange,
  confirmEmailChange,
  getPolicyUrl,
  acceptInvite,
  getInvite,
  getServerTime,
};
