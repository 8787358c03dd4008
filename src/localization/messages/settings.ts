export const settings = {
  title: 'Settings',
  yardHeading: 'Your yard',
  unitsHeading: 'Units and wording',
  temperature: 'Temperature',
  wind: 'Wind',
  wording: 'Wording',
  wordings: { british: 'Rug', north_american: 'Blanket' },
  aboutHeading: 'About',
  requiresPro: 'With Pro',
  deleteAll: 'Delete all data',
  deleteAllTitle: 'Delete all data?',
  deleteAllBody:
    'Every horse, rug, log entry, reminder and setting is removed from this phone. This can’t be undone.',
  deleteAllConfirm: 'Delete everything',
  deleteAllFailed: 'Your data couldn’t be deleted. Try again.',
  formatRugCount: (count: number) => (count === 1 ? '1 rug' : `${count} rugs`),
  formatReminderCount: (count: number) => (count === 1 ? '1 reminder' : `${count} reminders`),
};

export const privacy = {
  title: 'Privacy',
  deviceTitle: 'Your data stays on this phone',
  deviceBody:
    'Withers has no server and no account. Your horses, rugs, log and reminders are stored only here. They are left out of phone backups.',
  locationTitle: 'Location is only for the forecast',
  locationBody:
    'A position rounded to about 1 km goes to Open-Meteo, which may keep it in its logs for 90 days. With a fixed place, your phone’s location isn’t used.',
  trackingTitle: 'No tracking',
  trackingBody:
    'There are no ads and no analytics. The forecast is the only request Withers makes.',
  deletionTitle: 'Delete it whenever you like',
  deletionBody: 'Delete all data in Settings removes everything and cancels your reminders.',
};
