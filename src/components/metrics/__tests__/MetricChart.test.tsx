import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { launchTestAccount } from '../../../../tests/support/testAccount';
import { AccountContext } from '../../../hooks/useAccount';
import { PALETTES } from '../../../theme/palette';
import { MetricChart } from '../MetricChart';

/** Renders each list of values in turn, and returns the props of the final paths. */
async function renderPaths(...valueLists) {
  const account = await launchTestAccount();
  render(<View />);
  for (const values of valueLists) {
    screen.rerender(
      <AccountContext value={account}>
        <MetricChart metric="speed" values={values} target={undefined} timeLabels={[]} />
      </AccountContext>,
    );
  }
  return screen.UNSAFE_queryAllByType(Path).map(({ props }) => props);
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

  const paths = await renderPaths([1, 2, 3], [3, 2, 1]);

  expect(paths.map(({ d }) => d)).toEqual(expectedPaths.map(({ d }) => d));
});
