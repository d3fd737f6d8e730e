import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { DEFAULT_LANGUAGE } from '@flagfall/rules/i18n/languages.js';
import { renderInLanguage, t } from '@flagfall/rules/i18n/translate.js';
import { expect } from '@playwright/test';

const SCREENSHOT_DIRECTORY = fileURLToPath(
  new URL('../../../test-results/screens', import.meta.url),
);
const ANIMATION_SETTLE_MS = 400;
// axe spends most of its time on describing the nodes that pass, and on `region`, whose impact is
// only moderate. The audit reads neither.
const AXE_OPTIONS = { resultTypes: ['violations'], rules: { region: { enabled: false } } };
const EMPTY_SCRIPT = ';';

async function runAxe(page) {
  // By default each run sends and compiles axe's source again.
  const isInjected = await page.evaluate(() => 'axe' in window);
  const builder = new AxeBuilder({ page, axeSource: isInjected ? EMPTY_SCRIPT : undefined });
  return builder.options(AXE_OPTIONS).setLegacyMode().analyze();
}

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

export async function waitForScreen(page, language) {
  const name = renderInLanguage(language, () => t('common.loading'));
  await expect(page.getByRole('progressbar', { name })).toHaveCount(0);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
}

/** Returns a function that saves a screenshot under `name`, and checks the screen's basic quality. */
export function createScreenAuditor(page, language = DEFAULT_LANGUAGE) {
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
    await waitForScreen(page, language);
    await page.screenshot({
      path: `${SCREENSHOT_DIRECTORY}/${language}-${page.viewportSize().width}/${name}.png`,
    });

    const { violations } = await runAxe(page);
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
