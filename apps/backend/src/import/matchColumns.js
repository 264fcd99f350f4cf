/** For each field, the header patterns from most to least specific. They match the output of normalizeWords. */
const HEADER_PATTERNS = {
  firstName: [/^(first|given|fore|f)name$/, /^first$/],
  lastName: [/^(last|family|sur|l)name$/, /^last$/],
  fullName: [
    /^(customer|pilot|student|member|client|contact|user|person)?(full|display)?name(lastfirst)?$/,
    /^(customer|member|client|person|lastfirst)$/,
    /^(pilot|student|contact|user)$/,
  ],
  email: [
    /^(main|primary)?email(address)?1?(value)?$/,
    /^(customer|contact|member|home|work|personal|pilot|student)email(address)?$/,
    /^mail$/,
  ],
  phone: [
    /^(main|primary)?(tele)?phone(numbers?|no)?1?(value)?$/,
    /^(mobile|cell)(phone)?(number|no)?$/,
    /^(home|work|contact|business)phone(number|no)?$/,
    /^tel$/,
  ],
  role: [/^(user|member)?roles?$/, /^(user|member|membership|person|pilot)type$/, /^type$/],
  billingAccountNo: [
    /^(billing)?(account|acct|acc)(number|no|num|nr|id)?$/,
    /^(customer|client|member)(number|no|id)$/,
  ],
  active: [/^(is)?active(status)?$/, /^(member|account)?status$/, /^enabled$/],
  canInstruct: [/^(alsoinstructs|caninstruct)$/],
  medicalClass: [/^(medical|med)(certificate|cert)?(class|type)$/, /^classofmedical$/],
  medicalExpiresAt: [
    /^(medical|med)(certificate|cert)?(exp|expires|expiry|expiration|due|validuntil|validthrough)(date|on|at)?$/,
    /^medical$/,
  ],
  flightReviewLastDate: [/^(dateof)?(last)?(biennial)?(flightreview|bfr)(last)?(date|completed)?$/],
  endorsedTypes: [/^(solo)?endorse(d|ments?)(aircraft|for)?(types?)?$/, /^(aircraft)?(checkouts?|checkedoutin)$/],
  endorsementDate: [/^(solo)?(endorsement|endorsed|checkout)(dates?|on)$/],
  endorsementExpiresAt: [/^(solo)?(endorsement|checkout)(exp|expires|expiry|expiration)(date)?$/],
};

const SIGNIFICANT_REMARK = /\b(exp|due|valid|next|class|exam\b|issue)/i;

/** Reduces text to lower-case letters and digits: "E-MAIL " and "Email" both become "email". */
export function normalizeWords(text) {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Drops a remark in parentheses unless it changes what the column holds, as in "Flight review (due)". */
function normalizeHeader(header) {
  const [title, remark = ''] = header.split('(', 2);
  return normalizeWords(SIGNIFICANT_REMARK.test(remark) ? header : title);
}

/** Returns the column index of each field that a header matches. */
export function matchColumns(headers) {
  const normalizedHeaders = headers.map(normalizeHeader);
  const columnMapping = {};
  for (const [field, patterns] of Object.entries(HEADER_PATTERNS)) {
    const indexes = patterns.map((pattern) => normalizedHeaders.findIndex((header) => pattern.test(header)));
    const columnIndex = indexes.find((index) => index >= 0);
    if (columnIndex !== undefined) {
      columnMapping[field] = columnIndex;
    }
  }
  return columnMapping;
}
