import { normalizeWords } from './matchColumns.js';

// For each field, the header patterns from most to least specific. They match the output of normalizeWords.

export const MEMBER_HEADERS = {
  firstName: [/^(first|given|fore|f)name$/, /^first$/],
  lastName: [/^(last|family|sur|l)name$/, /^last$/],
  fullName: [
    /^(customer|pilot|student|member|client|contact|user|person)?(full|display)?name(lastfirst)?$/,
    /^(customer|member|client|person|lastfirst)$/,
    /^(pilot|student|contact|user)$/,
  ],
  email: [
    /^(main|primary)?email(addr(ess)?)?1?(value)?$/,
    /^(customer|contact|member|home|work|personal|pilot|student)email(address)?$/,
    /^mail$/,
  ],
  phone: [
    /^(main|primary)?(tele)?phone(numbers?|no)?1?(value)?$/,
    /^(mobile|cell)(phone)?(number|no)?$/,
    /^(home|work|contact|business)phone(number|no)?$/,
    /^tel$/,
  ],
  role: [/^(user|member)?roles?$/, /^(user|member|membership|person|pilot)type$/, /^(type|category)$/],
  billingAccountNo: [
    /^(billing)?(account|acct|acc)(number|no|num|nr|id)?$/,
    /^(customer|client|member)(number|no|id)$/,
  ],
  active: [/^(is)?active(status)?$/, /^(member|account)?status$/, /^enabled$/],
  canInstruct: [/^(alsoinstructs|caninstruct)$/],
  isInstructor: [/^(is)?(flight)?(instructor|cfi)$/],
  canMaintain: [/^(is)?(mechanic|maintenance)$/],
  certificateType: [/^(pilot)?(certificate|cert|licen[cs]e)(type|level)?$/],
  medicalClass: [/^(medical|med)(certificate|cert)?(class|type)$/, /^classofmedical$/],
  medicalExpiresAt: [
    /^(medical|med)(certificate|cert)?(exp|expires|expiry|expiration|due|validuntil|validthrough)(date|on|at)?$/,
    /^medical$/,
  ],
  flightReviewLastDate: [/^(dateof)?(last)?(faa|biennial)?(flightreview|bfr)(last)?(date|completed)?$/],
  endorsedTypes: [/^(solo)?endorse(d|ments?)(aircraft|for)?(types?)?$/, /^(aircraft)?(checkouts?|checkedoutin)$/],
  endorsementDate: [/^(solo)?(endorsement|endorsed|checkout)(dates?|on)$/],
  endorsementExpiresAt: [/^(solo)?(endorsement|checkout)(exp|expires|expiry|expiration)(date)?$/],
};

/** Returns the patterns of an organization's own item. A header that says "expires" fits only an item with an expiry date. */
export function getCustomItemHeaders({ label, validity }) {
  const name = normalizeWords(label);
  const pattern =
    validity === 'date'
      ? `^${name}(exp|expires|expiry|expiration|due|validuntil|validthrough)?(date|on)?$`
      : `^(last)?${name}(date|completed)?$`;
  return name ? [new RegExp(pattern)] : [];
}

const buildInspectionHeader = (names) => [
  new RegExp(`^(dateof)?(last)?(${names})(inspection|check|test)?(date|done|completed)?$`),
];

export const AIRCRAFT_HEADERS = {
  registration: [/^(aircraft)?(registration|reg|tail|n)(number|no|num)?$/, /^(ident|callsign)$/, /^(aircraft|name)$/],
  type: [/^(aircraft)?type$/, /^make(and)?model$/],
  make: [/^(make|manufacturer)$/],
  model: [/^model$/],
  aircraftClass: [/^(aircraft)?(category(and)?)?class$/, /^category$/],
  hasTailwheel: [/^(is|has)?(tailwheel|taildragger)$/],
  rateCode: [/^(hourly)?ratecode$/, /^(billing|item|product)(code|item)$/],
  status: [/^(aircraft)?status$/],
  requiresEndorsement: [/^(requires|needs)?(instructor)?endorsement(required)?$/],
  hobbs: [/^(current)?hobbs(time|hours|total|meter)?$/],
  tach: [/^(current)?(engine1?)?tach(ometer)?1?(time|hours|total)?$/],
  annualDate: buildInspectionHeader('annual'),
  hundredHourTach: [/^(tachat)?(last)?100(h|hr|hrs|hour|hours)(inspection)?(tach|attach)?$/],
  transponderDate: buildInspectionHeader('transponder|xpdr'),
  staticDate: buildInspectionHeader('(pitot)?static(system)?|altimeter'),
  eltDate: buildInspectionHeader('elt'),
};

export const BOOKING_HEADERS = {
  startDate: [/^(start|from|depart|departure|begin)date$/, /^(flight|booking|reservation|lesson)?date$/, /^day$/],
  startTime: [/^(start|starts|from|depart|departure|begin)((date)?time|at)?$/, /^(date)?time$/],
  endDate: [/^(end|to|arrival|return)date$/],
  endTime: [/^(end|ends|to|until|arrival|return|finish)((date)?time|at)?$/],
  registration: [/^(aircraft)?(registration|reg|tail|n)(number|no|num)?$/, /^(aircraft|airplane|plane|resource)$/],
  pilotName: [/^(pilot|customer|student|member|client|renter|user)(name)?$/, /^(full)?name$/],
  firstName: [/^(pilot|customer)?firstname$/],
  lastName: [/^(pilot|customer)?lastname$/],
  pilotEmail: [/^(pilot|customer|student|member)?email(address)?$/],
  pilotAccountNo: MEMBER_HEADERS.billingAccountNo,
  instructorName: [/^(flight)?(instructor|cfi)(name)?$/, /^instructoremail$/],
  status: [/^(booking|reservation)?status$/],
  isCancelled: [/^(is)?cancell?ed(at|on|date)?$/],
  purpose: [/^(purpose|activity|(reservation|booking|flight|activity)?type)$/],
  destination: [/^(destination|route)$/],
  note: [/^(public)?(notes?|comments?|remarks?)$/],
};
