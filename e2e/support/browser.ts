import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import which from 'which';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** A Sunday morning, when the sample week has rain. */
export const SAMPLE_TIME = '2027-01-10T07:10:00Z';

const ACTION_TIMEOUT_MS = 20_000;

export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('Put chromium on PATH, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-quic'] });
}

type PageOptions = BrowserContextOptions &
  Readonly<{
    /** The time at which the page's clock starts. null leaves the clock untouched. */
    startTime?: string | null;
  }>;

/** Opens a phone-sized page with empty storage. */
export async function openPhonePage(browser: Browser, options: PageOptions = {}): Promise<Page> {
  const { startTime = SAMPLE_TIME, ...contextOptions } = options;
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    timezoneId: 'Europe/Dublin',
    ...contextOptions,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  if (startTime !== null) await page.clock.install({ time: startTime });
  return page;
}
