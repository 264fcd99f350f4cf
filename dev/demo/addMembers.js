import {
  CURRENT_PILOTS,
  DEMO_LOGINS,
  DEMO_PASSWORD,
  OTHER_INSTRUCTORS,
  OTHER_STUDENTS,
  PILOTS_WITH_WARNINGS,
  UNINVITED_PILOTS,
} from './roster.js';

const FIRST_ACCOUNT_NO = 10401;

function createGroupAdder(school) {
  let memberCount = 0;
  const toDate = (dayOffset) => (dayOffset === null ? null : school.getDate(dayOffset));

  return async function addGroup(role, entries) {
    const members = [];
    for (const entry of entries) {
      memberCount += 1;
      const { medicalDays = 120 + memberCount * 23, reviewDays = -30 - memberCount * 11, ...fields } = entry;
      const member = await school.addPilot({
        role,
        email: `${entry.fullName.split(' ')[0].toLowerCase()}@example.com`,
        phone: `303-555-01${String(memberCount).padStart(2, '0')}`,
        billingAccountNo: String(FIRST_ACCOUNT_NO + memberCount),
        password: DEMO_PASSWORD,
        medicalExpiresAt: toDate(medicalDays),
        flightReviewDate: role === 'student' ? null : toDate(reviewDays),
        ...fields,
      });
      members.push(member);
    }
    return members;
  };
}

async function addCurrencyRecords(school, { pilots, students, instructors }) {
  const [maya] = pilots;
  const [dana] = instructors;
  const saveOwnItem = (member, item) =>
    school.callOperation(member, 'saveCurrencyItem', { memberId: member.id, aircraftClass: 'asel', ...item });
  const endorseMember = (member, aircraftType, dayOffset) =>
    school.callOperation(dana, 'recordEndorsement', {
      memberId: member.id,
      aircraftType,
      date: school.getDate(dayOffset),
    });

  await saveOwnItem(maya, { kind: 'night_landings', lastDate: school.getDate(-97), count: 3 });
  await saveOwnItem(maya, { kind: 'night_landings', lastDate: school.getDate(-40), count: 1 });
  await saveOwnItem(maya, { kind: 'day_landings', lastDate: school.getDate(-18), count: 4 });
  await saveOwnItem(maya, { kind: 'day_landings', lastDate: school.getDate(-30), count: 2, hasTailwheel: true });
  await saveOwnItem(dana, { kind: 'day_landings', lastDate: school.getDate(-20), count: 3, aircraftClass: 'amel' });
  for (const instructor of instructors) {
    await saveOwnItem(instructor, { kind: 'night_landings', lastDate: school.getDate(-9), count: 3 });
  }
  await endorseMember(students[0], 'Cessna 172', -70);
  await endorseMember(students[1], 'Piper PA-28', -95);
  await endorseMember(pilots[5], 'Cessna 182', -300);
  await endorseMember(maya, 'Citabria', -200);
  await endorseMember(pilots[6], 'Piper Seminole', -45);

  const definition = { label: "Renter's insurance", validity: 'date', entryRole: 'member', blocksSolo: false };
  const { definitionId } = await school.callOperation(school.admin, 'saveCurrencyDefinition', definition);
  await saveOwnItem(maya, { kind: 'custom', definitionId, expiresAt: school.getDate(210) });
}

/** Adds the members of the demo school. The first member of each group has that role's printed login. */
export async function addMembers(school) {
  const addGroup = createGroupAdder(school);
  const toMembers = (names, fields) => names.map((fullName) => ({ fullName, ...fields }));

  const [dispatcher] = await addGroup('dispatcher', [DEMO_LOGINS.dispatcher]);
  const members = {
    dispatcher,
    instructors: await addGroup('instructor', [DEMO_LOGINS.instructor, ...toMembers(OTHER_INSTRUCTORS)]),
    pilots: await addGroup('pilot', [DEMO_LOGINS.pilot, ...toMembers(CURRENT_PILOTS)]),
    students: await addGroup('student', [DEMO_LOGINS.student, ...toMembers(OTHER_STUDENTS)]),
    pilotsWithWarnings: await addGroup('pilot', PILOTS_WITH_WARNINGS),
  };
  await addGroup('pilot', toMembers(UNINVITED_PILOTS, { userId: null, password: null, billingAccountNo: null }));
  await addGroup('pilot', [DEMO_LOGINS.mechanic]);
  await addCurrencyRecords(school, members);
  return members;
}
