import { expect, test } from '../support/test';
import { runSimulation } from './runSimulation';

test('three phones converge under faults and lose no saved change', async ({
  stack,
}) => {
  const { violations, showCount } = await runSimulation(stack, 1, 400);

  expect(violations).toEqual([]);
  expect(showCount).toBeGreaterThan(0);
});
