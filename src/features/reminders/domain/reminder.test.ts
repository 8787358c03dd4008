import { buildHorse, buildReminder } from '@test/builders';

import { omitOrphanedReminders, reminderSchema } from './reminder';

describe('reminderSchema', () => {
  it.each([
    ['00:00', true],
    ['23:59', true],
    ['24:00', false],
    ['7:00', false],
    ['07:00:00', false],
  ])('accepts the time %s: %p', (timeLocal, expected) => {
    expect(reminderSchema.safeParse(buildReminder({ timeLocal })).success).toBe(expected);
  });
});

describe('omitOrphanedReminders', () => {
  it('omits the reminders of a deleted horse', () => {
    const reminder = buildReminder();
    const orphan = buildReminder({ id: 'reminder-2', horseId: 'deleted' });
    expect(omitOrphanedReminders([reminder, orphan], [buildHorse()])).toEqual([reminder]);
  });
});
