import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { ServiceCall, Workday } from '@domain/work/records';
import type { Person } from '../../server/testing/company';
import { drawSignature } from './signature';
import type { Translate } from './texts';

export const CLIENT = 'Cabinet Morel';
export const TASKS = ['Empty the bins', 'Vacuum the offices', 'Mop the entrance', 'Restock the washroom'];

export async function storedDays(employee: Person): Promise<Workday[]> {
  const { workdays } = (await employee.get('/workdays?from=2026-11-01&to=2026-11-30')).body;
  return workdays;
}

export async function storedCalls(employee: Person): Promise<ServiceCall[]> {
  return (await storedDays(employee)).flatMap((day) => day.calls);
}

/** Starts a day and a call through the API, as another phone would. Gives the call's id. */
export async function callUnderWay(employee: Person, titles: string[] = []): Promise<string> {
  const [workdayId, callId] = [randomUUID(), randomUUID()];
  const tasks = titles.map((title) => ({ id: randomUUID(), title }));
  await employee.send('workday.start', { workdayId });
  await employee.send('call.start', { callId, workdayId, clientName: CLIENT, address: '12 quai Saint-Michel', tasks });
  return callId;
}

export interface CallFlow {
  button(key: string): Locator;
  field(key: string): Locator;
  /** Leaves out the screens that lie behind the one in front. */
  text(text: string | RegExp): Locator;
  dialog: Locator;
  pad: Locator;
  tap(key: string): Promise<void>;
  confirm(key: string): Promise<void>;
  startCall(clientName: string): Promise<void>;
  finish(): Promise<void>;
  rate(stars: number): Promise<void>;
  sign(points?: number): Promise<void>;
  endDay(): Promise<void>;
}

/** The employee's screens, by the keys of their texts. */
export function callFlow(page: Page, t: Translate): CallFlow {
  const dialog = page.getByRole('dialog');
  const button = (key: string): Locator => page.getByRole('button', { name: t(key), exact: true });
  const field = (key: string): Locator => page.getByRole('textbox', { name: t(key), exact: true });
  const pad = page.getByRole('img', { name: t('calls.signOff.pad') });
  const tap = (key: string): Promise<void> => button(key).click();
  const confirm = (key: string): Promise<void> => dialog.getByRole('button', { name: t(key), exact: true }).click();
  return {
    button,
    field,
    text: (text) => page.getByText(text).filter({ visible: true }),
    dialog,
    pad,
    tap,
    confirm,
    async startCall(clientName) {
      await tap('calls.new.title');
      await field('calls.new.clientName').fill(clientName);
      await tap('calls.new.start');
      await expect(page.getByRole('heading', { name: clientName })).toBeVisible();
    },
    async finish() {
      await tap('calls.finish.action');
      await confirm('calls.finish.action');
      await expect(page.getByRole('heading', { name: t('calls.review.title') })).toBeVisible();
    },
    rate: (count) => page.getByRole('radio', { name: t('calls.stars', { count }) }).click(),
    sign: (points) => drawSignature(page, pad, points),
    async endDay() {
      await tap('today.end.action');
      await confirm('today.end.action');
      await expect(button('today.startAgain')).toBeVisible();
    },
  };
}
