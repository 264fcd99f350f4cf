rules_version = '2';

// A client writes only what it owns: its preferences, and `readAt` on its notifications. No rule grants a write because
// of a role; staff act through the callables. A path without a rule is for the server alone.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId}/memberships/{orgId} {
      allow read: if request.auth != null && request.auth.uid == userId;
    }

    match /organizations/{orgId} {
      function getMemberId() {
        return get(/databases/$(database)/documents/users/$(request.auth.uid)/memberships/$(orgId)).data.memberId;
      }

      // Role and `active` come from the member itself, so a change applies to the next request.
      function getMember() {
        return get(/databases/$(database)/documents/organizations/$(orgId)/members/$(getMemberId())).data;
      }

      function isActiveMember() {
        return request.auth != null && getMember().active == true;
      }

      function isOwner(memberId) {
        return isActiveMember() && getMemberId() == memberId;
      }

      // An ID token stays valid for up to an hour after a password change has revoked it.
      function isTokenCurrent() {
        let userPath = /databases/$(database)/documents/users/$(request.auth.uid);
        return !exists(userPath) || request.auth.token.auth_time * 1000 >= get(userPath).data.tokensValidFrom;
      }

      function hasRole(roles) {
        return isActiveMember() && getMember().role in roles;
      }

      function isStaff() {
        return hasRole(['dispatcher', 'admin']);
      }

      function isInstructorOrStaff() {
        return hasRole(['instructor', 'dispatcher', 'admin']);
      }

      function isMaintainer() {
        return isStaff() || (isActiveMember() && getMember().get('canMaintain', false) == true);
      }

      function getOpenFlight(aircraftId) {
        let aircraft = get(/databases/$(database)/documents/organizations/$(orgId)/aircraft/$(aircraftId)).data;
        return get(/databases/$(database)/documents/organizations/$(orgId)/bookings/$(aircraft.openBookingId)).data;
      }

      function isParticipant(booking) {
        return isActiveMember() && getMemberId() in booking.participantIds;
      }

      allow get: if isActiveMember();

      match /{collection}/{documentId} {
        allow read: if collection in ['aircraft', 'currencyDefinitions', 'freeBusy', 'instructors', 'squawks', 'unavailabilities']
          && isActiveMember();
      }

      match /members/{memberId} {
        allow read: if isStaff() || isOwner(memberId);
      }

      match /memberProfiles/{memberId} {
        allow read: if isInstructorOrStaff() || isOwner(memberId);
      }

      match /roster/{partId} {
        allow read: if isInstructorOrStaff();
      }

      match /daySummaries/{date} {
        allow read: if isStaff();
      }

      match /bookings/{bookingId} {
        allow read: if isStaff() || isParticipant(resource.data);

        match /events/{eventId} {
          allow read: if isStaff()
            || isParticipant(get(/databases/$(database)/documents/organizations/$(orgId)/bookings/$(bookingId)).data);
        }
      }

      match /currencyItems/{itemId} {
        allow read: if isInstructorOrStaff() || isOwner(resource.data.memberId);
      }

      match /endorsements/{endorsementId} {
        allow read: if isInstructorOrStaff() || isOwner(resource.data.memberId);
      }

      match /standbyRequests/{standbyId} {
        allow read: if isOwner(resource.data.memberId);
      }

      match /preferences/{memberId} {
        allow get: if isOwner(memberId);
        allow create, update: if isOwner(memberId) && isTokenCurrent()
          && request.resource.data.keys().hasOnly([
            'bookingChangeEmail', 'currencyEmail', 'currencyDevice', 'flightReminderDevice', 'standbyEmail',
            'organizationEmail', 'announcementEmail', 'updateDevice'
          ])
          && request.resource.data.values().hasOnly([true, false]);
      }

      match /notifications/{notificationId} {
        allow read: if isOwner(resource.data.memberId);
        allow update: if isOwner(resource.data.memberId) && isTokenCurrent()
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['readAt'])
          && request.resource.data.readAt is int;
      }

      // A member can listen for the receipt of a request that got no reply, before it exists.
      match /requestReceipts/{requestId} {
        allow get: if isActiveMember() && (resource == null || isOwner(resource.data.memberId));
      }

      match /cancellationBatches/{batchId} {
        allow read: if isOwner(resource.data.createdBy);
      }

      function canReadStudent(memberId) {
        let recordPath = /databases/$(database)/documents/organizations/$(orgId)/studentRecords/$(memberId);
        return isStaff()
          || isOwner(memberId)
          || (hasRole(['instructor']) && get(recordPath).data.lessonCounts[getMemberId()] > 0);
      }

      match /studentRecords/{memberId} {
        allow get: if canReadStudent(memberId);
      }

      match /lessons/{bookingId} {
        allow read: if canReadStudent(resource.data.memberId);
      }

      match /keyInstructions/{aircraftId} {
        allow get: if isStaff() || isParticipant(getOpenFlight(aircraftId));
      }

      match /aircraftEvents/{eventId} {
        allow read: if isMaintainer();
      }

      match /billingDeliveries/{bookingId} {
        allow read: if isStaff();
      }

      match /importJobs/{importJobId} {
        allow read: if hasRole(['admin']);
      }

      // A member can still ask for deletion once they are inactive.
      match /deletionRequests/{memberId} {
        allow read: if hasRole(['admin']) || (request.auth != null && getMemberId() == memberId);
      }

      match /announcements/{announcementId} {
        allow read: if isStaff()
          || (resource.data.audience == 'everyone' && isActiveMember())
          || (resource.data.audience == 'students' && hasRole(['student']))
          || (resource.data.audience == 'instructors' && hasRole(['instructor']));
      }
    }
  }
}
