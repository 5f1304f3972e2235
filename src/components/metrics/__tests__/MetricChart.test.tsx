import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { launchTestAccount } from '../../../../tests/support/testAccount';
import { AccountContext } from '../../../hooks/useAccount';
import { PALETTES } from '../../../theme/palette';
import { MetricChart } from '../MetricChart';

/** Returns the props of the paths that are drawn after a change from `initialValues` to `values`. */
async function renderPaths(values, initialValues = values) {
  const account = await launchTestAccount();
  const buildChart = (chartValues) => (
    <AccountContext value={account}>
      <MetricChart metric="speed" values={chartValues} target={undefined} timeLabels={[]} />
    </AccountContext>
  );
  render(buildChart(initialValues)).rerender(buildChart(values));
  return screen.UNSAFE_getAllByType(Path).map(({ props }) => props);
}

// react-native-svg throws on Android for path data that it cannot parse.
it.each([
  [[]],
  [[3]],
  [[null, null]],
  [[null, 1, 2]],
  [[1, 2, null]],
  [[1, null, 2, null, null, 3, 4]],
])('draws only valid SVG paths for the values %j', async (values) => {
  const invalidPaths = (await renderPaths(values)).filter(
    ({ d = '' }) => !/^\s*(M\s*[\d.]+ [\d.]+\s*([ML]\s*[\d.]+ [\d.]+\s*|h[\d.]+)*)?$/.test(d),
  );

  expect(invalidPaths).toEqual([]);
});

it('draws no line across a gap', async () => {
  const paths = await renderPaths([1, 2, null, 3, 4]);

  const lineData = paths.filter(({ stroke }) => stroke === PALETTES.light.accent).map(({ d }) => d);
  expect(lineData.join('').match(/L/g)).toHaveLength(2);
});

it('redraws when the values change within the same axis range', async () => {
  const expectedPaths = await renderPaths([3, 2, 1]);

  const paths = await renderPaths([3, 2, 1], [1, 2, 3]);

  expect(paths.map(({ d }) => d)).toEqual(expectedPaths.map(({ d }) => d));
});
