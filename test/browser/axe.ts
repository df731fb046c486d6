import AxeBuilder from '@axe-core/playwright';
import { expect, type Phone } from './support';

/** Fails the test, at its end, if axe finds anything serious on the open screen. */
export async function inspect({ page }: Pick<Phone, 'page'>, screen: string) {
  // The app has no frames, so axe can work within the page and need not open another for each screen.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      grave.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      screen,
    )
    .toEqual([]);
}
