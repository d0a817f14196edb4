import type { Phone } from './Phone';

/** Returns the number of pointer presses that the page receives while `runSteps` runs. */
export async function countTaps({ page }: Phone, runSteps: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await runSteps();
  return counter.evaluate(({ tapCount }) => tapCount);
}
