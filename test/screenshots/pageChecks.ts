import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { MIN_TOUCH_TARGET } from '../../src/theme/tokens';
import { getMaxFontScale } from '../../src/theme/typography';

// These rules concern keyboard focus in a browser, which a phone does not have.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

/** Scales text as a phone's largest text size does, which react-native-web cannot. */
export async function applyLargestTextSize(page: Page) {
  const scalesByFontSize = Array.from({ length: 100 }, (_, fontSize) => getMaxFontScale(fontSize));
  await page.evaluate(scales => {
    const selector = '[dir="auto"]:not([role="tab"] [aria-hidden] *)';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = scales[parseInt(fontSize, 10)] ?? 1;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, scalesByFontSize);
}

async function findAxeViolations(page: Page) {
  await page.evaluate(axe.source);
  const rules = Object.fromEntries(BROWSER_ONLY_RULES.map(id => [id, { enabled: false }]));
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify({ rules, resultTypes: ['violations'] })})`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 140)}`),
    );
}

function findSmallTargets(page: Page) {
  return page.evaluate(minSize => {
    const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];
    const selector = roles.map(role => `[role="${role}"]`).join();
    return [...document.querySelectorAll<HTMLElement>(selector)]
      .filter(
        ({ offsetWidth, offsetHeight }) =>
          offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
      )
      .map(
        element =>
          `small-target: ${element.ariaLabel ?? element.textContent} (${element.offsetWidth}x${element.offsetHeight})`,
      );
  }, MIN_TOUCH_TARGET);
}

/** Lists serious accessibility violations and touch targets under 44 points. */
export async function findAccessibilityProblems(page: Page) {
  return [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
}

/** Lists words that wrap in the middle, and translation keys or placeholders left on screen. */
export function findTextProblems(page: Page) {
  return page.evaluate(() => {
    const problems: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const text = node.textContent ?? '';
      if (/{{|^[a-z]+(\.[a-z]\w{2,})+$/.test(text)) {
        problems.push(`untranslated: ${text}`);
      }
      for (const word of text.matchAll(/\p{Script=Latin}+/gu)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
          problems.push(`broken-word: ${word[0]}`);
        }
      }
    }
    return [...new Set(problems)];
  });
}
