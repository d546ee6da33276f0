import { expect, test } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { enlargeText } from './largeText';
import { findCutTexts } from './overflow';

// The checks that other tests lean on must be able to fail.

const pageWith = (body: string) =>
  `<html lang="en"><title>Sample</title><body style="font: 16px/24px sans-serif">${body}`;

test('a button without a name is found', async ({ page }) => {
  await page.setContent(pageWith('<button style="width: 48px; height: 48px"></button>'));
  await expect(expectAccessible(page)).rejects.toThrow('button-name');
});

test('cut text is found, and text that scrolls or ends in an ellipsis is not', async ({ page }) => {
  await page.setContent(
    pageWith(`<div style="width: 40px; white-space: nowrap">
      <div style="overflow: hidden">Clipped text</div>
      <div role="button">Spilling text</div>
      <div style="overflow: auto">Scrolling text</div>
      <div style="overflow: hidden; text-overflow: ellipsis">Shortened text</div>
    </div>`),
  );
  expect(await page.evaluate(findCutTexts)).toEqual(['too wide: Clipped text', 'too wide: Spilling text']);
});

test('large text outgrows a box of fixed height', async ({ page }) => {
  await page.setContent(pageWith('<div role="button" style="height: 24px"><div dir="auto">Start</div></div>'));
  expect(await page.evaluate(findCutTexts)).toEqual([]);
  await enlargeText(page);
  await expect(page.getByText('Start')).toHaveCSS('font-size', '32px');
  expect(await page.evaluate(findCutTexts)).toEqual(['too tall: Start']);
});
