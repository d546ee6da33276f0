import { expect, type Page } from '@playwright/test';
import { waitForStillScreen } from './shot';

/** Fails on text that is cut off or spills out of its button. Scrolling to it, or an ellipsis, is fine. */
export async function expectNoOverflow(page: Page): Promise<void> {
  await waitForStillScreen(page);
  await expect.poll(() => page.evaluate(findCutTexts), { message: 'text that does not fit' }).toEqual([]);
}

/** Runs in the page. */
export function findCutTexts(): string[] {
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right', slack: 1, name: 'too wide' },
    // A font's box is a little taller than its line.
    { overflow: 'overflowY', start: 'top', end: 'bottom', slack: 4, name: 'too tall' },
  ] as const;

  function isCut(text: Node, axis: (typeof AXES)[number]): boolean {
    const range = document.createRange();
    range.selectNodeContents(text);
    let box: DOMRect = range.getBoundingClientRect();
    for (let parent = text.parentElement; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      const frame = parent.getBoundingClientRect();
      const isShortened = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
      if (isShortened || ['auto', 'scroll'].includes(style[axis.overflow])) {
        box = frame;
      } else if (style[axis.overflow] !== 'visible' || parent.matches('button, [role=button], [role=tab]')) {
        if (box[axis.start] < frame[axis.start] - axis.slack || box[axis.end] > frame[axis.end] + axis.slack)
          return true;
      }
    }
    return false;
  }

  const problems: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    const element = text.parentElement;
    if (!text.textContent?.trim() || !element || element.closest('[aria-hidden=true], [inert]')) continue;
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    problems.push(...AXES.filter((axis) => isCut(text, axis)).map((axis) => `${axis.name}: ${text.textContent}`));
  }
  return problems;
}
