import { render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { openTab, press, renderTestApp } from '../test/renderTestApp';
import { seedRide } from '../test/rideFixtures';

it('opens the stored rides on retry after the database failed to open', async () => {
  const platform = await renderTestApp({ seed: seedRide });
  screen.unmount();
  platform.openDatabase = jest
    .fn(platform.openDatabase)
    .mockRejectedValueOnce(new Error('injected failure'));

  render(<App platform={platform} />);
  await screen.findByText('Couldn’t open your rides');
  await press('Try again');
  expect(await screen.findByRole('button', { name: /8 Jan/ })).toBeOnTheScreen();
});

it('restarts at Rides after a render crash', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const platform = await renderTestApp();
  Object.defineProperty(platform.config, 'version', {
    get() {
      throw new Error('injected failure');
    },
  });

  await openTab('Settings');
  await screen.findByText('Leeway ran into a problem');
  await press('Restart Leeway');
  expect(await screen.findByText('No rides yet — sync your unit.')).toBeOnTheScreen();
  consoleError.mockRestore();
});
