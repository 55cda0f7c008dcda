import AxeBuilder from '@axe-core/playwright';

/** Returns one line for each element with a serious or critical axe violation. */
export async function listAccessibilityViolations(page) {
  // Legacy mode skips the second page that axe opens to merge the results of iframes.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}
