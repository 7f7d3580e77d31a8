import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { DAY_MS, WEEK_MS } from '../src/domain/instant';
import { RIDE_PAGE_SIZE } from '../src/services/rides/rideService';
import { createTestPlatform } from '../test/createTestPlatform';
import { press, renderTestApp } from '../test/renderTestApp';
import { RIDE_START, seedRide, type RideOptions } from '../test/rideFixtures';

const FRIDAY_RIDE = /^Fri 8 Jan, 07:42/;
const THURSDAY_RIDE = /^Thu 7 Jan, 07:42/;
const THURSDAY = { id: 'thursday', startedAt: RIDE_START - DAY_MS };

/** Launches the app on Saturday 9 January 2027. */
function launchWithRides(...rides: RideOptions[]) {
  const platform = createTestPlatform();
  platform.clock.now = () => RIDE_START + DAY_MS;
  return renderTestApp({
    platform,
    async seed(services) {
      for (const ride of rides) {
        await seedRide(services, ride);
      }
    },
  });
}

const findButton = (name) => screen.findByRole('button', { name });

async function deleteRide(name) {
  await press(name);
  await press('Ride options');
  await press('Delete ride');
  await findButton('Cancel');
  await press('Delete ride');
}

describe('Rides', () => {
  it('starts empty (acceptance check 1)', async () => {
    await launchWithRides();
    expect(await screen.findByText('No rides yet — sync your unit.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /close overtake/ })).toBeNull();
  });

  it('offers pairing in place of Sync while there is neither a ride nor a unit', async () => {
    await launchWithRides();
    expect(await findButton('Pair a unit')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sync' })).toBeNull();
  });

  it('leads from Sync to Pairing while no unit is paired', async () => {
    await launchWithRides({});
    await press('Sync');
    expect(await findButton('Search for units')).toBeOnTheScreen();
  });

  it('steps through the weeks of the chart with a screen reader', async () => {
    await launchWithRides({}, { id: 'earlier', startedAt: RIDE_START - WEEK_MS, lengthM: 8000 });
    const chart = await screen.findByRole('slider', { value: { text: /^This week: 5.0\skm/ } });
    await act(async () =>
      fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
    );
    expect(chart).toHaveAccessibilityValue({ text: /^28 Dec 2026 – 3 Jan: 8.0\skm/ });
  });

  it('loads older rides at the end of the list', async () => {
    const rides = Array.from({ length: RIDE_PAGE_SIZE + 1 }, (_, index) => ({
      id: `ride-${index}`,
      startedAt: RIDE_START - index * DAY_MS,
      lengthM: index === RIDE_PAGE_SIZE ? 1000 : 500,
    }));
    await launchWithRides(...rides);
    const firstCard = await findButton(FRIDAY_RIDE);
    await act(async () =>
      fireEvent.scroll(firstCard, {
        nativeEvent: {
          contentOffset: { x: 0, y: 2000 },
          contentSize: { width: 390, height: 3000 },
          layoutMeasurement: { width: 390, height: 844 },
        },
      }),
    );
    expect(await findButton(/ 1\.0\skm/)).toBeOnTheScreen();
  });

  it('filters by date range', async () => {
    await launchWithRides({}, THURSDAY);
    await press('Filter');
    await press('Wednesday 6 January');
    await press('Thursday 7 January');
    await press('Show rides');
    expect(await findButton(THURSDAY_RIDE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: FRIDAY_RIDE })).toBeNull();
  });

  it('offers to clear a filter that no ride matches', async () => {
    await launchWithRides({});
    await press('Filter');
    await press(/^Has incidents/, 'switch');
    await press('Show rides');
    await press('Clear filter');
    expect(await findButton(FRIDAY_RIDE)).toBeOnTheScreen();
  });

  it('resets the filter when the last ride is deleted', async () => {
    await launchWithRides({ events: [{ gapCm: 120 }] });
    await press('Filter');
    await press(/^Has incidents/, 'switch');
    await press('Show rides');
    await deleteRide(FRIDAY_RIDE);
    expect(await screen.findByText('No rides yet — sync your unit.')).toBeOnTheScreen();
  });
});

describe('Ride detail', () => {
  it('counts close overtakes below the threshold (acceptance check 6)', async () => {
    await launchWithRides({ events: [120, 149, 150, 180].map((gapCm) => ({ gapCm })) });
    await press(FRIDAY_RIDE);
    expect(await screen.findByLabelText('Overtakes: 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Close overtakes: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Minimum gap: 120\scm$/)).toBeOnTheScreen();
  });

  it('marks a fall in black (acceptance check 12)', async () => {
    await launchWithRides({ events: [{ type: 'fall' }] });
    await press(FRIDAY_RIDE);
    const marker = await screen.findByTestId('map-marker-fall');
    expect(marker.props.fill.payload).toBe(processColor('black'));
  });

  it('opens an event from its marker', async () => {
    await launchWithRides({ events: [{ gapCm: 120 }] });
    await press(FRIDAY_RIDE);
    await press(/^Map marker: Close overtake/);
    expect(await findButton('Save as evidence')).toBeOnTheScreen();
  });

  it('shows the closest of 5,000 overtakes without mounting them all', async () => {
    const events = Array.from({ length: 5000 }, (_, index) => ({
      distanceM: index,
      gapCm: index === 4000 ? 60 : 170,
    }));
    await launchWithRides({ events });
    await press(FRIDAY_RIDE);
    expect(await findButton(/^Close overtake · 60\scm/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Overtake · 170/).length).toBeLessThan(50);
  });

  it('shows an event that has neither a position nor a time', async () => {
    await launchWithRides({ startedAt: 0, events: [{ lat: null, lon: null }] });
    await press(/^Date unknown/);
    expect(await findButton(/^Close overtake · 120\scm, Time unknown/)).toBeOnTheScreen();
  });

  it('returns to a list without the ride after a confirmed deletion', async () => {
    await launchWithRides({}, THURSDAY);
    await deleteRide(FRIDAY_RIDE);
    await findButton(THURSDAY_RIDE);
    await waitFor(() => expect(screen.queryByRole('button', { name: FRIDAY_RIDE })).toBeNull());
  });
});

describe('Hotspots', () => {
  async function openFirstHotspot() {
    await launchWithRides({ events: [{ gapCm: 95 }] }, { ...THURSDAY, events: [{ gapCm: 130 }] });
    await press('Hotspots');
    await press(/^Hotspot 1, 2 close overtakes, Smallest gap 95\scm/);
  }

  it('opens the events of a place', async () => {
    await openFirstHotspot();
    expect(await findButton(/^Close overtake · 130\scm, Thu 7 Jan/)).toBeOnTheScreen();
  });

  it('prefills a hazard report with the figures of a place', async () => {
    await openFirstHotspot();
    await press('Report a hazard');
    expect(await screen.findByRole('radio', { name: 'Cars pass too close' })).toBeChecked();
    expect(screen.getAllByText(/2 close overtakes.*95\scm/s)[0]).toBeOnTheScreen();
  });
});
