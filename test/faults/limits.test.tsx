import { screen } from '@testing-library/react-native';

import { getLogStore } from '@/features/log/data/log-store';
import { remindersStore } from '@/features/reminders/data/reminders-store';
import { readStore } from '@/infrastructure/storage/store';

import { launchApp } from '../app/launch-app';
import { buildProState, readStoredHorses } from '../app/stored-state';
import {
  fillField,
  logFeedback,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '../app/user-actions';
import { buildLogEntry, buildReminder } from '../builders';
import { fillPlaceForm, openHorse, openReminders, openRug } from './navigation-actions';
import { JUNO, POPULATED_STATE } from './populated-state';
import { readRawEntries } from './storage-faults';

describe('with 60 reminders', () => {
  const reminders = Array.from({ length: 60 }, (_, index) =>
    buildReminder({ id: `reminder-${index}` }),
  );

  beforeEach(async () => {
    await launchApp({ stored: buildProState({ reminders }) });
    await openReminders();
  });

  it('another is refused before anything is entered', async () => {
    await pressButton('Add reminder');

    expect(screen.getByText(/can keep 60 reminders\. Delete one/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('one can be edited', async () => {
    await pressButton(/^17:00/);
    await pickDateTime('Time', '2025-01-10T06:30');
    await pressButton('Save');

    expect(screen.getByText('Next: tomorrow 06:30')).toBeVisible();
    expect(await readStore(remindersStore)).toHaveLength(60);
  });

  it('another can be added after deleting one', async () => {
    await pressButton(/^17:00/);
    await pressButton('Delete reminder');

    await pressButton('Add reminder');
    await pressButton('Save');

    expect(await readStore(remindersStore)).toHaveLength(60);
  });
});

describe('with 5,000 log entries', () => {
  const logStore = getLogStore('horse-1');
  const logEntries = Array.from({ length: 5000 }, (_, index) =>
    buildLogEntry({ id: `entry-${index}` }),
  );

  beforeEach(() => launchApp({ stored: { ...POPULATED_STATE, logEntries } }));

  it('another is refused before anything is entered', async () => {
    await pressButton('Log');

    expect(screen.getByText(/holds 5,?000 entries\. Delete an old one/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('one can be edited', async () => {
    await openTab('Log');
    await pressButton(/Light, 100 g/);
    await selectOption('Too warm');
    await pressButton('Save');

    const entries = await readStore(logStore);
    expect(entries).toHaveLength(5000);
    expect(entries.at(-1)).toMatchObject({ feedback: 'warm' });
  });

  it('another can be added after deleting one', async () => {
    await openTab('Log');
    await pressButton(/Light, 100 g/);
    await pressButton('Delete entry');
    await openTab('Today');

    await logFeedback('Too cold');

    const entries = await readStore(logStore);
    expect(entries).toHaveLength(5000);
    expect(entries.at(-1)).toMatchObject({ feedback: 'cold' });
  });

  it('the log of another horse is not limited', async () => {
    await selectOption(/^Juno/);

    await logFeedback('Fine');

    expect(await readStore(getLogStore(JUNO.id))).toHaveLength(1);
  });
});

describe.each([
  { record: 'horse', label: 'Name', openForm: () => openHorse('Bramble') },
  { record: 'rug', label: 'Name', openForm: () => openRug('Navy turnout') },
  {
    record: 'place',
    label: 'Place name',
    async openForm() {
      await pressButton(/^Location:/);
      await fillPlaceForm();
    },
  },
])('the name of a $record', ({ label, openForm }) => {
  beforeEach(async () => {
    await launchApp({ stored: POPULATED_STATE });
    await openForm();
  });

  it('is refused at 41 characters, and the input is kept', async () => {
    const name = 'n'.repeat(41);
    const entries = await readRawEntries();

    await fillField(label, name);
    await pressButton('Save');

    expect(screen.getByText('Use 40 characters or fewer')).toBeVisible();
    expect(screen.getByDisplayValue(name)).toBeVisible();
    expect(await readRawEntries()).toEqual(entries);
  });

  it('is saved at 40 characters, not counting surrounding spaces', async () => {
    const name = 'n'.repeat(40);

    await fillField(label, ` ${name} `);
    await pressButton('Save');

    expect(screen.getByText(name)).toBeVisible();
  });
});

it('a horse whose name has 40 astral characters can be edited', async () => {
  const name = '🐴'.repeat(40);
  await launchApp({ stored: buildProState({ horses: [{ ...JUNO, name }] }) });

  await openHorse(name);
  await fillField('Age', '12');
  await pressButton('Save');

  expect(await readStoredHorses()).toMatchObject([{ name, ageYears: 12 }]);
});
