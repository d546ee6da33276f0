import type { Browser, BrowserContext, Page } from '@playwright/test';
import type { Language } from '@domain/fields';
import { MINUTE_MS } from '@domain/time/instants';
import type { Company, Person } from '../../server/testing/company';
import { setGeolocation, type GeolocationMode, type Position } from './geolocation';
import { enlargeText } from './largeText';
import { watchRequests } from './network';
import { signIn } from './signIn';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  desk: { width: 1280, height: 800 },
};

export interface PhoneOptions {
  language?: Language;
  theme?: 'light' | 'dark';
  viewport?: keyof typeof VIEWPORTS;
  geolocation?: GeolocationMode;
  position?: Position;
  largeText?: boolean;
  /** The phone's own zone, which may differ from the company's. */
  timeZone?: string;
  /** The page to open once signed in. */
  path?: string;
}

/** The phones of one test. Each has its own storage and cookies, and a clock that starts at the server's time. */
export class Phones {
  readonly uncaughtErrors: string[] = [];
  private readonly contexts = new Map<BrowserContext, () => Promise<void>>();

  constructor(
    private readonly browser: Browser,
    private readonly company: Company,
    private readonly language: Language,
  ) {}

  async open(person: Person | null, options: PhoneOptions = {}): Promise<Page> {
    const { language = this.language, viewport = 'phone', geolocation = 'allowed' } = options;
    const context = await this.browser.newContext({
      baseURL: this.company.url,
      locale: language === 'fr' ? 'fr-FR' : 'en-GB',
      timezoneId: options.timeZone ?? 'Europe/Paris',
      colorScheme: options.theme ?? 'light',
      viewport: VIEWPORTS[viewport],
      hasTouch: viewport !== 'desk',
    });
    this.contexts.set(context, watchRequests(context));
    context.on('close', () => this.contexts.delete(context));
    context.on('weberror', (event) => this.uncaughtErrors.push(event.error().stack || String(event.error())));
    await context.clock.install({ time: this.company.now() });
    await context.addInitScript(reportErrorsInTimers);

    const page = await context.newPage();
    await setGeolocation(page, geolocation, options.position);
    if (options.largeText) await enlargeText(page);
    if (person) await signIn(page, this.company, person);
    if (!person || options.path) await page.goto(options.path ?? '/');
    return page;
  }

  /** The app sets its clock by the server's answers, so no request may be under way while the two jump. */
  async advance(minutes: number): Promise<void> {
    await Promise.all([...this.contexts.values()].map((waitForLull) => waitForLull()));
    this.company.advance(minutes);
    await Promise.all([...this.contexts.keys()].map(({ clock }) => clock.fastForward(minutes * MINUTE_MS)));
  }

  async close(): Promise<void> {
    await Promise.all([...this.contexts.keys()].map((context) => context.close()));
  }
}

/** Runs in the page. Playwright's clock would only log what a timer throws. */
function reportErrorsInTimers(): void {
  type Callback = (...args: unknown[]) => unknown;
  for (const name of ['setTimeout', 'setInterval', 'requestAnimationFrame'] as const) {
    const schedule = window[name] as Callback;
    const reporting = (callback: Callback, ...rest: unknown[]): unknown =>
      schedule(
        (...args: unknown[]) => {
          try {
            callback(...args);
          } catch (error) {
            reportError(error);
          }
        },
        ...rest,
      );
    Object.assign(window, { [name]: reporting });
  }
}
