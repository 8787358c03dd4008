import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import axeCore, { type AxeResults } from 'axe-core';
import type { Page } from 'playwright-core';

import { openPhonePage } from './support/browser';
import { SCREEN_STATES, showScreenState } from './support/screen-states';
import { setUpApp } from './support/test-context';

const context = setUpApp('dev');

/** Contrast is measured wrongly while a pressed control is still fading back in. */
function waitForOpaqueControls(page: Page) {
  return page.waitForFunction(`[...document.querySelectorAll('#root div, #root button')].every(
    (element) => ['0', '1'].includes(getComputedStyle(element).opacity) || element.closest('[aria-disabled="true"]'))`);
}

async function listViolations(page: Page): Promise<string[]> {
  await waitForOpaqueControls(page);
  const { violations } = await page.evaluate<AxeResults>(
    `axe.run('#root', { resultTypes: ['violations'] })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

describe('axe-core', { concurrency: 2 }, () => {
  for (const state of SCREEN_STATES) {
    it(`finds no serious or critical violation in ${state.name}`, async () => {
      const page = await openPhonePage(context.browser, {
        startTime: state.startTime,
        reducedMotion: 'reduce',
      });
      await showScreenState(page, context.app.origin, state);
      await page.evaluate(axeCore.source);

      const lightViolations = await listViolations(page);
      await page.emulateMedia({ colorScheme: 'dark' });
      const darkViolations = await listViolations(page);
      await page.close();

      assert.deepEqual(
        { lightViolations, darkViolations },
        { lightViolations: [], darkViolations: [] },
      );
    });
  }
});
