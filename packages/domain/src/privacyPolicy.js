/** The privacy policy, which the app and the web page both show. */
export const PRIVACY_TOPICS = {
  collection: {
    title: 'What is collected',
    detail:
      'Your name, e-mail address, phone number and account number; your bookings, flights and lesson notes; and your medical class and dates, flight reviews, landings and endorsements. They are used to run your flight school, and never for advertising or tracking.',
  },
  access: {
    title: 'Who sees it',
    detail:
      "Dispatchers and admins see all of it. Instructors see your name, your currency, the lessons they teach, and that you are on hold, but not why. Those who teach you also see your hours and lesson notes, and your phone number if you share it. Other pilots and mechanics see only that a time is taken, and instructors' names.",
  },
  sharing: {
    title: 'What is shared',
    detail:
      "After each flight, your account number, the rate code, and the flight and instructor time go to your operator's billing provider. Google Firebase stores the data, and your operator's mail provider delivers e-mails. Whoever has a member's calendar link can read that member's bookings, with the name of their instructor or student.",
  },
  protection: {
    title: 'How it is protected',
    detail:
      'Everything is encrypted in transit. Your phone keeps a copy of your schedule and currency for offline use, until you sign out. For an instructor that includes the names and currency of their next students, and the latest notes on those of today. Key instructions stay only until check-in.',
  },
  deletion: {
    title: 'Deleting your data',
    detail:
      'Your data is kept until you ask for its deletion: in Settings, on the web, or at the front desk. An admin of your flight school completes the request. Completed flights and your account number stay for billing and audit, without your name. Backups keep a copy until they expire.',
  },
};
