import { test as base, expect } from '@playwright/test';
import { resolve } from 'node:path';
import type { Language } from '@domain/fields';
import { startCompany, type Company, type CompanyOptions, type Person } from '../../server/testing/company';
import { Phones } from './phone';
import { translator, type Translate } from './texts';

export interface TestOptions {
  language: Language;
  /** Where every clock starts. */
  startAt: string;
  companyOptions: CompanyOptions;
}

interface Fixtures {
  company: Company;
  employee: Person;
  admin: Person;
  phones: Phones;
  /** A page in a browser of its own, signed in as `person`, or signed out for `null`. */
  openPhone: Phones['open'];
  /** Moves the server's clock and every phone's. */
  advance: Phones['advance'];
  t: Translate;
}

/** A Wednesday at 08:00 in Paris, far from midnight and from the ends of its week. */
const DEFAULT_START = '2026-11-04T07:00:00.000Z';

export const test = base.extend<TestOptions & Fixtures>({
  language: ['en', { option: true }],
  startAt: [DEFAULT_START, { option: true }],
  companyOptions: [{}, { option: true }],

  async company({ startAt, companyOptions }, use) {
    const company = await startCompany({ startAt, webRoot: resolve('dist/web'), ...companyOptions });
    await use(company);
    await company.stop();
  },
  employee: async ({ company, language }, use) =>
    use(await company.addPerson('employee', 'Amina Diallo', { locale: language })),
  admin: async ({ company, language }, use) =>
    use(await company.addPerson('admin', 'Claire Martin', { locale: language })),

  async phones({ browser, company, language }, use) {
    const phones = new Phones(browser, company, language);
    await use(phones);
    await phones.close();
    expect(phones.uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
  openPhone: ({ phones }, use) => use((person, options) => phones.open(person, options)),
  advance: ({ phones }, use) => use((minutes) => phones.advance(minutes)),
  t: ({ language }, use) => use(translator(language)),
});

export { expect };
