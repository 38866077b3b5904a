import { act, screen } from '@testing-library/react-native';

import { createTestDevice } from '../utils/createTestDevice';
import { pressControl, renderApp } from '../utils/renderApp';

describe.each([
  { kind: 'camera', mode: 'Camera', explanation: /needs the camera/, control: 'Take photo' },
  { kind: 'microphone', mode: 'Voice', explanation: /needs the microphone/, control: 'Record' },
])('the $kind permission', ({ kind, mode, explanation, control }) => {
  async function openMode(status) {
    const { adapters } = await createTestDevice();
    adapters.permissions.setStatus(kind, status);
    await renderApp(adapters);
    await pressControl('New transaction');
    await pressControl(mode, 'tab');
    return adapters;
  }

  it('when denied, is explained with a link to the system settings', async () => {
    const { system } = await openMode('denied');

    await pressControl('Open settings');

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(system.getSettingsOpenCount()).toBe(1);
  });

  it('is checked again on return from the system settings', async () => {
    const { lifecycle, permissions } = await openMode('denied');
    await act(async () => lifecycle.setStatus('background'));
    permissions.setStatus(kind, 'granted');

    await act(async () => lifecycle.setStatus('active'));

    expect(await screen.findByRole('button', { name: control })).toBeOnTheScreen();
  });

  it('is requested only after the user continues', async () => {
    const { permissions } = await openMode('undetermined');
    expect(permissions.requestedKinds).toEqual([]);

    await pressControl('Continue');

    expect(await screen.findByRole('button', { name: control })).toBeOnTheScreen();
  });
});
