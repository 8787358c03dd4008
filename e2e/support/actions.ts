import type { Locator, Page } from 'playwright-core';

/** A string matches the start of the accessible name, so that a row can be named by its title. */
function createNamePattern(name: string | RegExp): RegExp {
  return typeof name === 'string' ? new RegExp(`^${name.replace(/[^\w ]/g, '\\$&')}`) : name;
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page
    .getByRole('button', { name: createNamePattern(name) })
    .first()
    .click();
}

export function selectOption(page: Page, name: string | RegExp): Promise<void> {
  return page
    .getByRole('radio', { name: createNamePattern(name) })
    .first()
    .click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Rejects if no visible element contains `text` within the action timeout. */
export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Drags a finger across `element` from its right edge. The page needs `hasTouch`. */
export async function swipeLeft(element: Locator): Promise<void> {
  const { right, top } = await element.evaluate((node) => node.getBoundingClientRect().toJSON());
  const session = await element.page().context().newCDPSession(element.page());
  for (let distance = 20; distance <= 200; distance += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: right - distance, y: top + 20 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

type HorseInput = Readonly<{ name: string; clip: string; breed: string }>;

/** Fills in and saves the open editor for an unsheltered horse. */
export async function submitHorse(page: Page, { name, clip, breed }: HorseInput): Promise<void> {
  await fillField(page, 'Name', name);
  await selectOption(page, clip);
  await selectOption(page, breed);
  await selectOption(page, 'None, An open field');
  await pressButton(page, 'Save');
}
