import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** What axe calls serious or critical, by all of its rules or by those named. */
export async function accessFaults(page: Page, rules?: string[]) {
  // The app has no frames, and detail on what passed would double the time.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

const NOT_FOR_PEOPLE = {
  'a raw id': /[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-[\da-f]{4}-[\da-f]{12}/i,
  'a raw time': /\d{4}-\d\d-\d\dT\d\d/,
  'an enum value': /(?<![\w./@-])([a-z]+(_[a-z]+)+|[A-Z]+(_[A-Z]+)+)(?![\w@]|\.\w)/,
  'a missing value': /\b(undefined|null|NaN|Invalid Date)\b|\[object /,
  "a validator's message":
    /Invalid (input|option|string|\w+:)|Too (small|big):|expected \w+, received|not in the right form|not the right kind/,
};

/** Text that was never meant for people, among what is shown or spoken. */
export async function wordingFaults(page: Page) {
  const lines = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel ?? ''),
  ]);
  return Object.entries(NOT_FOR_PEOPLE).flatMap(([fault, pattern]) =>
    lines.filter((line) => pattern.test(line)).map((line) => `${fault}: ${line}`),
  );
}
