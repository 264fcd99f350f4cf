import { AxeBuilder } from '@axe-core/playwright';

/** Returns one line for each element with a serious or critical axe violation. */
export async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
      ),
    );
}
