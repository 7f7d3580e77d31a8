import type { ElementHandle, Page } from 'playwright-core';

import { hideToasts } from '../support/actions';

/** Longer than a sheet's spring and a screen's transition. */
const SETTLE_MS = 600;
const MAX_PAGE_COUNT = 6;

export async function capturePage(page: Page, pathPrefix: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `${pathPrefix}.png` });
  await hideToasts(page);
}

/** The topmost vertically scrollable element in the lower part of the viewport, or null. */
async function findScrollContainer(page: Page): Promise<ElementHandle | null> {
  const handle = await page.evaluateHandle(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.65);
    while (
      element &&
      !(
        element.scrollHeight > element.clientHeight + 1 &&
        /auto|scroll/.test(getComputedStyle(element).overflowY)
      )
    ) {
      element = element.parentElement;
    }
    return element;
  });
  return handle.asElement();
}

/** Resolves with false when `container` is at its end. Consecutive pages overlap. */
function scrollByPage(container: ElementHandle): Promise<boolean> {
  return container.evaluate((element: Element) => {
    const previousTop = element.scrollTop;
    element.scrollTop += element.clientHeight * 0.85;
    return element.scrollTop > previousTop;
  });
}

export async function captureScrolledPages(page: Page, pathPrefix: string): Promise<void> {
  await capturePage(page, pathPrefix);
  const container = await findScrollContainer(page);
  if (!container) {
    return;
  }
  for (let number = 2; number <= MAX_PAGE_COUNT && (await scrollByPage(container)); number += 1) {
    await capturePage(page, `${pathPrefix}-${number}`);
  }
  await container.evaluate((element: Element) => {
    element.scrollTop = 0;
  });
}
