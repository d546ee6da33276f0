import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { waitForStillScreen } from './shot';

declare const window: { axe: typeof axe };

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Fails on any WCAG 2.2 AA violation that axe-core finds on the screen. */
export async function expectAccessible(page: Page): Promise<void> {
  await waitForStillScreen(page);
  await page.evaluate(`${axe.source}; undefined`);
  const violations = await page.evaluate(async (tags) => {
    const results = await window.axe.run({ runOnly: tags, resultTypes: ['violations'], preload: false });
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}\n${node.failureSummary}`),
    );
  }, WCAG_AA);
  expect(violations, 'accessibility violations').toEqual([]);
}
