// These objects are passed to rules and operations, and are not stored.

/**
 * Who acts, in which organization, and when.
 * @typedef {object} RuleContext
 * @property {Organization} organization
 * @property {Member} member
 * @property {number} now
 */

/**
 * The first argument of a member operation. It is also a RuleContext.
 * @typedef {object} OperationContext
 * @property {Organization} organization
 * @property {Member} member The caller.
 * @property {number} now
 * @property {string} requestId Also the id of the record that the operation creates.
 * @property {string} requestHash The hash of the caller, the operation and its input.
 * @property {string} [stepKey] Identifies one commit of an operation that makes several.
 * @property {boolean} [isBulk] Set by an operation that changes many bookings and notifies each member once.
 * @property {FirebaseFirestore.Firestore} firestore
 * @property {FirebaseFirestore.Transaction} [transaction] Present in a transaction context.
 * @property {object} auth The Admin SDK's Auth client.
 * @property {{ sendEmail: Function }} mailer
 * @property {string} linkBaseUrl
 */

/**
 * Resolves the ids on a booking.
 * @typedef {object} RecordLookup
 * @property {Map<string, Aircraft>} aircraftById
 * @property {Map<string, MemberProfile>} profilesById The profiles that the caller has loaded and may read.
 * @property {Map<string, Instructor>} instructorsById The members who can be booked as instructors.
 * @property {{ aircraftClass: string, hasTailwheel: boolean }[]} fleetClasses
 * @property {Organization} organization
 * @property {CurrencyDefinition[]} currencyDefinitions
 * @property {string} timeZone
 */
