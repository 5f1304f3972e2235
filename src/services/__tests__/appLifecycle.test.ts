import { setAppState } from './nativeModules/appState';

import { createAppLifecycle } from '../appLifecycle';

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('on a change to %s, calls the listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  createAppLifecycle().onForeground(listener);

  setAppState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('does not call an unsubscribed listener', () => {
  const listener = jest.fn();
  const unsubscribe = createAppLifecycle().onForeground(listener);

  unsubscribe();
  setAppState('active');

  expect(listener).not.toHaveBeenCalled();
});
