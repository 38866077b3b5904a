import { AppState } from 'react-native';

import { createLifecycle } from '../createLifecycle';

it.each([
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'active'],
])('reports the app state %s as %s', (appState, expectedStatus) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const lifecycle = createLifecycle();

  addEventListener.mock.lastCall[1](appState);

  expect(lifecycle.getState().status).toBe(expectedStatus);
});
