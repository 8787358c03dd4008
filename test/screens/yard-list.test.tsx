import { screen } from '@testing-library/react-native';

import { launchApp } from '../app/launch-app';
import { buildProState } from '../app/stored-state';
import { enterWeather, openTab, pressButton, selectOption } from '../app/user-actions';
import { buildHorse, buildRug } from '../builders';
import {
  BRAMBLE,
  buildConstantWeather,
  buildHourlyWeather,
  expectRow,
  JUNO,
  listTexts,
} from './support';

const twoHorses = buildProState({ horses: [BRAMBLE, JUNO] });

it('takes one tap to open and 4 to record when 4 of 12 horses need a change', async () => {
  const horses = Array.from({ length: 12 }, (_, index) =>
    buildHorse({
      id: `horse-${index + 1}`,
      name: `Horse ${index + 1}`,
      currentRugWeightG: index % 3 === 2 ? null : 100,
    }),
  );
  const namesToChange = ['Horse 3', 'Horse 6', 'Horse 9', 'Horse 12'];
  await launchApp({ stored: buildProState({ horses }) });

  await openTab('Horses');
  expect(screen.getByRole('heading', { name: 'To change · 4' })).toBeVisible();
  expect(listTexts(/^Horse \d+$/).slice(0, 4)).toEqual(namesToChange);

  for (const name of namesToChange) await pressButton(`Done for ${name}`);
  expect(screen.getByText('Nothing to change')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Leave as they are · 12' })).toBeVisible();
});

it('returns a horse to "To change", with its current and advised rug, on undo', async () => {
  const horses = [buildHorse({ currentRugWeightG: 300 }), JUNO];
  await launchApp({ stored: buildProState({ horses }), url: '/horses' });
  await pressButton('Done for Bramble');

  await pressButton('Undo');

  expectRow('Bramble', 'Swap to 100 g', 'Wearing 300 g or more');
});

it('lists tonight’s changes, and a rug recorded there lasts until morning', async () => {
  const time = '2025-01-10T16:00:00Z';
  const timeline = { '2025-01-10T20:00Z': { tempC: -5 } };
  const weather = buildHourlyWeather(timeline, time);
  await launchApp({ stored: twoHorses, weather, time, url: '/horses' });
  expect(screen.getByText('Nothing to change')).toBeVisible();

  await selectOption('Tonight');
  expectRow('Bramble', 'Put on 200 g');

  await pressButton('Done for Bramble');
  await selectOption('Now');
  expect(screen.getByText('Nothing to change')).toBeVisible();
  expect(screen.getByText('Chosen to last until 08:00')).toBeVisible();
});

it('shares the list as plain text with the changes first', async () => {
  const fudge = buildHorse({
    id: 'fudge',
    name: 'Fudge',
    clip: 'none',
    breed: 'native_pony',
    currentRugWeightG: 100,
  });
  const horses = [{ ...JUNO, currentRugWeightG: 300 }, BRAMBLE, fudge];
  const stored = buildProState({ horses, rugs: [buildRug()] });
  const device = await launchApp({ stored, weather: buildConstantWeather(-4), url: '/horses' });

  await pressButton('Share the list');

  const [[sharedText]] = device.shareText.mock.calls;
  expect(sharedText.split('\n')).toEqual([
    expect.stringMatching(/^Rugs now, Fri,? 10 January 07:00$/),
    '',
    'Bramble: put on Navy turnout, 200 g',
    'Fudge: take the rug off',
    '',
    'Juno: leave on 300 g or more',
  ]);
});

it('lists the horses without jobs until there is weather', async () => {
  await launchApp({ stored: twoHorses, isOnline: false, url: '/horses' });
  expect(screen.getByText('No weather yet.')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Juno/ })).toBeVisible();

  await enterWeather({ temperature: '5' });

  expect(screen.getByRole('heading', { name: 'To change · 1' })).toBeVisible();
});

it('shares one selected horse between Today, Forecast and Log', async () => {
  await launchApp({ stored: twoHorses });

  await selectOption(/^Juno/);
  await openTab('Forecast');
  expect(screen.getByRole('radio', { name: /^Juno/ })).toBeChecked();
  await openTab('Log');
  expect(screen.getByText(/^Note whether Juno/)).toBeVisible();

  await selectOption(/^Bramble/);
  await openTab('Today');
  expect(screen.getByText(/^Now · Bramble/)).toBeVisible();
});
