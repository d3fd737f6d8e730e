import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SCREENSHOT_DIRECTORY = fileURLToPath(
  new URL('../../../test-results/screens', import.meta.url),
);
const ANIMATION_SETTLE_MS = 400;

/** Runs in the page. Returns the visible texts that stick out of the window's sides. */
function findOverflowingTexts() {
  const isInSidewaysScroller = (element) =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === 'auto' || isInSidewaysScroller(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return (
        width > 0 && (left < -1 || right > window.innerWidth + 1) && !isInSidewaysScroller(element)
      );
    })
    .map((element) => element.textContent);
}

/** Returns a function that saves a screenshot under `name`, and checks the screen's basic quality. */
export function createScreenAuditor(page) {
  const problems = [];
  page.on('console', (message) => {
    // Chromium itself logs every request that the server refuses.
    const isRefusal = /status of 4\d\d/.test(message.text());
    if (message.type() === 'error' && !isRefusal) problems.push(`console: ${message.text()}`);
  });
  page.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== 'localhost') {
      problems.push(`request: ${request.url()}`);
    }
  });

  return async function auditScreen(name) {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({
      path: `${SCREENSHOT_DIRECTORY}/${page.viewportSize().width}/${name}.png`,
    });

    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical') {
        problems.push(`axe ${id}: ${nodes[0].html}`);
      }
    }
    const overflowingTexts = await page.evaluate(findOverflowingTexts);
    problems.push(...overflowingTexts.map((text) => `overflow: ${text}`));
    expect.soft(problems.splice(0), name).toEqual([]);
  };
}
