import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';

import { applyChange } from './launch-app';

type Name = string | RegExp;

/** Where a header and the content both have the control, the first is used. */
export function pressButton(name: Name): Promise<void> {
  const [button] = screen.getAllByRole('button', { name });
  return applyChange(() => fireEvent.press(button));
}

export function selectOption(name: Name): Promise<void> {
  const option = screen.getByRole('radio', { name });
  return applyChange(() => fireEvent.press(option));
}

/** The role of a tab differs between iOS and Android, so it is found by its label. */
export function openTab(name: string): Promise<void> {
  const tab = screen.getAllByLabelText(name).at(-1);
  return applyChange(() => fireEvent.press(tab));
}

export function fillField(label: string, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  return applyChange(() => fireEvent.changeText(field, text));
}

/** Testing Library does not give the Android switch a role, so it is found by its label. */
export function setSwitch(label: Name, value: boolean): Promise<void> {
  const toggle = screen.getByLabelText(label);
  return applyChange(() => fireEvent(toggle, 'valueChange', value));
}

export function isSwitchOn(label: Name): boolean {
  const { props } = screen.getByLabelText(label);
  return Platform.OS === 'ios' ? props.value : props.on;
}

/** `localTime` is an ISO date and time without an offset. */
export function pickDateTime(label: string, localTime: string): Promise<void> {
  const picker = screen.getByLabelText(label);
  return applyChange(() => fireEvent(picker, 'change', new Date(localTime)));
}

export function pullToRefresh(): Promise<void> {
  const control = screen.UNSAFE_getByType(RefreshControl);
  return applyChange(() => control.props.onRefresh());
}

type HorseInput = Readonly<{ name?: string; clip?: string; breed?: RegExp }>;

/** Fills in the open editor. By default the comfort range is 5 to 20 °C, with no shelter. */
export async function fillHorseForm(input: HorseInput = {}): Promise<void> {
  await fillField('Name', input.name ?? 'Bramble');
  await selectOption(input.clip ?? 'Blanket');
  await selectOption(input.breed ?? /^Warmblood/);
  await selectOption(/^None, An open/);
}

type WeatherInput = Readonly<{
  temperature: string;
  wind?: string;
  low?: string;
  isRaining?: boolean;
}>;

/** From Today, enters and saves sunless weather. By default it is calm and dry. */
export async function enterWeather(input: WeatherInput): Promise<void> {
  await pressButton('Enter weather');
  await fillField('Temperature', input.temperature);
  await fillField('Overnight low', input.low ?? input.temperature);
  await fillField('Wind', input.wind ?? '0');
  await selectOption(input.isRaining ? 'Yes' : 'No');
  await selectOption('None');
  await pressButton('Save');
}

/** From Today, logs `feedback` with the prefilled values. */
export async function logFeedback(feedback: 'Too cold' | 'Fine' | 'Too warm'): Promise<void> {
  await pressButton('Log');
  await selectOption(feedback);
  await pressButton('Save');
}
