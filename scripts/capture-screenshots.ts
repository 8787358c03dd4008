import { rmSync } from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { launchChromium, openPhonePage, PHONE_VIEWPORT } from '../e2e/support/browser';
import { ROOT_DIRECTORY } from '../e2e/support/expo-cli';
import { SCREEN_STATES, showScreenState } from '../e2e/support/screen-states';
import { serveApp } from '../e2e/support/web-export';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/screenshots');
const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const MAX_PAGE_COUNT = 4;
const SETTLE_MS = 400;

/** Scrolls the visible vertical list by most of its height. Returns false at its end. */
function scrollDown(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    const list = [...document.querySelectorAll('div')].findLast(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' &&
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"]'),
    );
    if (!list || list.scrollTop + list.clientHeight >= list.scrollHeight - 32) return false;
    list.scrollTop += list.clientHeight * 0.92;
    return true;
  });
}

async function capturePages(page: Page, pathPrefix: string): Promise<void> {
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${pathPrefix}-${pageNumber}.png` });
    if (!(await scrollDown(page))) return;
  }
}

/** `namePattern` selects states by name. Without it, the output directory is replaced. */
async function captureScreenshots(namePattern = ''): Promise<void> {
  if (namePattern === '') rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const states = SCREEN_STATES.filter(({ name }) => new RegExp(namePattern).test(name));
  const app = await serveApp('dev');
  const browser = await launchChromium();

  const variants = VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({ viewport, colorScheme })),
  );
  await Promise.all(
    variants.map(async (variant) => {
      const directory = path.join(
        OUTPUT_DIRECTORY,
        `${variant.viewport.width}-${variant.colorScheme}`,
      );
      for (const state of states) {
        const { startTime } = state;
        const page = await openPhonePage(browser, { ...variant, startTime, deviceScaleFactor: 2 });
        await showScreenState(page, app.origin, state);
        await capturePages(page, path.join(directory, state.name));
        await page.close();
      }
    }),
  );

  await browser.close();
  app.close();
  console.log(`Captured ${states.length} states in ${path.relative('.', OUTPUT_DIRECTORY)}.`);
}

void captureScreenshots(process.argv[2]);
