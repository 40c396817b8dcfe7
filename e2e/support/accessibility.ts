import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/**
 * A switch row is one control on a phone, where its native switch is hidden from assistive
 * technology. The browser preview draws that switch as an input, which no prop makes unfocusable.
 */
function isSwitchRow(ruleId: string, html: string) {
  return ruleId === 'nested-interactive' && html.includes('role="switch"');
}

/** Fails the test, without ending it, if axe has a serious or critical finding on `page`. */
export async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .filter(({ html }) => !isSwitchRow(id, html))
        .map(({ html, failureSummary }) => `${id}: ${failureSummary} in ${html}`),
    );
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}
