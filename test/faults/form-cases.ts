import { screen } from '@testing-library/react-native';

import { settingsStore } from '@/features/preferences/data/settings-store';
import { remindersStore } from '@/features/reminders/data/reminders-store';
import { rugsStore } from '@/features/wardrobe/data/rugs-store';
import { readingsStore } from '@/features/weather/data/weather-stores';
import { readStore } from '@/infrastructure/storage/store';

import { readStoredHorses } from '../app/stored-state';
import { fillField, fillHorseForm, openTab, pressButton, selectOption } from '../app/user-actions';
import { fillPlaceForm, openReminders, openWardrobe } from './navigation-actions';
import { BRAMBLE_LOG_STORE } from './populated-state';

type FormCase = Readonly<{
  title: string;
  /** Starts on Today, with POPULATED_STATE. */
  openForm: () => Promise<void>;
  fillForm: () => Promise<void>;
  /** The control that holds the input of `fillForm`, or null. */
  queryInput: () => unknown;
  /** The number of stored records that have the input of `fillForm`. */
  countSavedRecords: () => Promise<number>;
}>;

export const FORM_CASES: readonly FormCase[] = [
  {
    title: 'New horse',
    async openForm() {
      await openTab('Horses');
      await pressButton('Add horse');
    },
    fillForm: () => fillHorseForm({ name: 'Fudge' }),
    queryInput: () => screen.queryByDisplayValue('Fudge'),
    countSavedRecords: async () =>
      (await readStoredHorses()).filter(({ name }) => name === 'Fudge').length,
  },
  {
    title: 'New rug',
    async openForm() {
      await openWardrobe();
      await pressButton('Add rug');
    },
    fillForm: () => fillField('Name', 'Red fleece'),
    queryInput: () => screen.queryByDisplayValue('Red fleece'),
    countSavedRecords: async () =>
      (await readStore(rugsStore)).filter(({ name }) => name === 'Red fleece').length,
  },
  {
    title: 'New reminder',
    async openForm() {
      await openReminders();
      await pressButton('Add reminder');
    },
    fillForm: () => selectOption(/^Check/),
    queryInput: () => screen.queryByRole('radio', { name: /^Check/, checked: true }),
    countSavedRecords: async () =>
      (await readStore(remindersStore)).filter(({ type }) => type === 'check').length,
  },
  {
    title: 'New entry',
    openForm: () => pressButton('Log'),
    fillForm: () => selectOption('Too warm'),
    queryInput: () => screen.queryByRole('radio', { name: 'Too warm', checked: true }),
    countSavedRecords: async () =>
      (await readStore(BRAMBLE_LOG_STORE)).filter(({ feedback }) => feedback === 'warm').length,
  },
  {
    title: 'Enter weather',
    openForm: () => pressButton('Enter weather'),
    fillForm: () => fillField('Temperature', '13'),
    queryInput: () => screen.queryByDisplayValue('13'),
    countSavedRecords: async () => Number((await readStore(readingsStore)).manual?.tempC === 13),
  },
  {
    title: 'Location',
    openForm: () => pressButton(/^Location:/),
    fillForm: fillPlaceForm,
    queryInput: () => screen.queryByDisplayValue('Hill Farm'),
    countSavedRecords: async () =>
      Number((await readStore(settingsStore)).placeLabel === 'Hill Farm'),
  },
];

export function queryFormHeading(title: string) {
  return screen.queryByRole('heading', { name: title });
}
