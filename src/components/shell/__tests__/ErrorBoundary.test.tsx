import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { pressButton } from '../../../../tests/support/renderApp';
import { createRuntime, startRuntime } from '../../../actions/runtime';
import { AppProviders } from '../AppProviders';

it('renders the screen again after a render error and Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Screen = jest.fn(() => {
    throw new Error('Simulated render failure');
  });
  const runtime = createRuntime(createFakeServices());
  await startRuntime(runtime);
  render(
    <AppProviders runtime={runtime}>
      <Screen />
    </AppProviders>,
  );
  await screen.findByText('Something went wrong');
  Screen.mockReturnValue(<Text>Recovered</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
