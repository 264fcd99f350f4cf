export async function addAnnouncements(school, { dispatcher }) {
  const announcements = [
    {
      text: 'Runway 8/26 is closed for painting until noon on weekdays.',
      audience: 'everyone',
      lastDate: school.getDate(5),
    },
    { text: 'Stage check sheets are due at the desk by Friday.', audience: 'instructors', lastDate: school.getDate(3) },
  ];
  for (const announcement of announcements) {
    await school.callOperation(dispatcher, 'saveAnnouncement', announcement);
  }
}
