import { expect, type Frame } from '@playwright/test';
import axe from 'axe-core';

/** Runs in the page. A colour in mid-transition would be reported as a contrast failure. */
async function findSeriousViolations() {
  const transitions = document.getAnimations().filter((entry) => entry instanceof CSSTransition);
  await Promise.allSettled(transitions.map(({ finished }) => finished));
  const { violations } = await window.axe.run({ resultTypes: ['violations'], iframes: false });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
}

/** Fails the test, without ending it, on a serious axe finding in either colour scheme. */
export async function expectAccessible(frame: Frame, name: string) {
  if (!(await frame.evaluate(() => 'axe' in window))) await frame.evaluate(axe.source);
  for (const colorScheme of ['dark', 'light'] as const) {
    await frame.page().emulateMedia({ colorScheme });
    await frame.evaluate(() => new Promise(requestAnimationFrame));
    let violations = await frame.evaluate(findSeriousViolations);
    // A toast may start to fade, or a list to render, while axe runs. A real finding is repeatable.
    if (violations.length > 0) violations = await frame.evaluate(findSeriousViolations);
    expect.soft(violations, `axe findings on ${name} in ${colorScheme}`).toEqual([]);
  }
}
