import { fillField, openTab, pressButton, selectOption } from '../app/user-actions';

export async function openHorse(name: string): Promise<void> {
  await openTab('Horses');
  await pressButton(new RegExp(`^${name}`));
}

export async function openWardrobe(): Promise<void> {
  await openTab('Settings');
  await pressButton(/^Wardrobe/);
}

export async function openRug(name: string): Promise<void> {
  await openWardrobe();
  await pressButton(new RegExp(`^${name}`));
}

export async function openReminders(): Promise<void> {
  await openTab('Settings');
  await pressButton(/^Reminders/);
}

/** Fills in the open location form with Hill Farm at 55.95, −3.19. */
export async function fillPlaceForm(): Promise<void> {
  await selectOption('Fixed place');
  await fillField('Place name', 'Hill Farm');
  await fillField('Latitude, longitude', '55.95, -3.19');
}
