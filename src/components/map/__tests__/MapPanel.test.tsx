import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestServices } from '../../../../test/createTestServices';
import { FakeStreetMap } from '../../../../test/fakeViews';
import { buildRoutePoint } from '../../../../test/rideFixtures';
import { measureSeparationM } from '../../../domain/distance';
import { createQueryClient } from '../../../hooks/queryClient';
import { ServicesContext } from '../../../hooks/useServices';
import { MapPanel } from '../MapPanel';
import { TILE_TIMEOUT_MS } from '../StreetMapLayer';

const LINES = [{ isGap: false, points: [buildRoutePoint(0), buildRoutePoint(4000)] }];
const MARKER = { ...buildRoutePoint(2000), id: 'fall', kind: 'fall', accessibilityLabel: 'Fall' };

async function renderMap({ StreetMap = FakeStreetMap, isStreetMapEnabled = false, ...props } = {}) {
  const services = await createTestServices();
  services.platform.views.StreetMap = StreetMap;
  await services.settings.updateSettings({ isStreetMapEnabled });
  const queryClient = createQueryClient(jest.fn());
  const buildTree = (changedProps = {}) => (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={services.i18n}>
            <MapPanel
              accessibilityLabel="Route"
              height={280}
              lines={LINES}
              markers={[MARKER]}
              {...props}
              {...changedProps}
            />
          </I18nextProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
  render(buildTree());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { ...services, changeProps: (changedProps) => screen.rerender(buildTree(changedProps)) };
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const queryCanvas = () => screen.queryByRole('img', { name: 'Route' });
const queryStreetMap = () => screen.queryByTestId('street-map', { includeHiddenElements: true });
const getRoutePath = () => screen.getByTestId('map-route').props.d;
const getMarkerPoint = () => screen.getByTestId('map-marker-fall').props;

afterEach(() => jest.useRealTimers());

describe('the canvas', () => {
  it('reports a pressed marker', async () => {
    const onMarkerPress = jest.fn();
    await renderMap({ onMarkerPress });
    await press('Fall');
    expect(onMarkerPress).toHaveBeenCalledWith('fall');
  });

  it('shortens the scale when the rider zooms in', async () => {
    await renderMap();
    expect(screen.getByLabelText('Map scale: 1 km')).toBeOnTheScreen();
    await press('Zoom in');
    expect(screen.getByLabelText('Map scale: 500 m')).toBeOnTheScreen();
  });

  it('follows a drag', async () => {
    await renderMap();
    const { cx } = getMarkerPoint();
    await act(async () =>
      fireGestureHandler(getByGestureTestId('map-pan'), [
        { translationX: 0 },
        { translationX: 30 },
      ]),
    );
    expect(getMarkerPoint().cx).toBeCloseTo(cx + 30);
  });

  it('returns to the first view', async () => {
    await renderMap();
    const firstPath = getRoutePath();
    await press('Zoom out');
    await press('Reset map view');
    expect(getRoutePath()).toBe(firstPath);
  });

  it('reports the position under a tap', async () => {
    const onPositionPress = jest.fn();
    await renderMap({ onPositionPress });
    const { cx: x, cy: y } = getMarkerPoint();
    await act(async () =>
      fireGestureHandler(getByGestureTestId('map-tap'), [{ state: State.ACTIVE, x, y }]),
    );
    expect(measureSeparationM(onPositionPress.mock.calls[0][0], MARKER)).toBeLessThan(1);
  });

  it('does not move when a selection appears', async () => {
    const { changeProps } = await renderMap();
    const firstPath = getRoutePath();
    changeProps({ markers: [{ ...MARKER, lat: 52, kind: 'selection' }] });
    expect(getRoutePath()).toBe(firstPath);
  });
});

describe('the street map', () => {
  it('is not mounted before the rider asks for it', async () => {
    await renderMap();
    expect(queryStreetMap()).toBeNull();
  });

  it('replaces the canvas and is remembered after a press on the button that names Google', async () => {
    const { settings } = await renderMap();
    await press(/^Show street map.*Google/);
    expect(queryStreetMap()).toBeOnTheScreen();
    expect(queryCanvas()).toBeNull();
    expect(settings.store.getState().isStreetMapEnabled).toBe(true);
  });

  it('can be hidden again', async () => {
    await renderMap({ isStreetMapEnabled: true });
    await screen.findByTestId('street-map');
    await press('Hide street map');
    expect(queryStreetMap()).toBeNull();
  });

  it('is not offered in a build without a key', async () => {
    await renderMap({ StreetMap: null });
    expect(screen.queryByRole('button', { name: /street map/ })).toBeNull();
  });

  it('gives way to the canvas without a connection', async () => {
    const { platform } = await renderMap({ isStreetMapEnabled: true });
    await screen.findByTestId('street-map');
    act(() => platform.network.setConnected(false));
    await screen.findByText('No street map offline');
    expect(queryCanvas()).toBeOnTheScreen();
    expect(queryStreetMap()).toBeNull();
  });

  it('leaves the canvas with a retry when no tiles arrive', async () => {
    await renderMap({ StreetMap: () => null });
    jest.useFakeTimers();
    await press(/^Show street map/);
    act(() => jest.advanceTimersByTime(TILE_TIMEOUT_MS));
    expect(queryCanvas()).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /did not load. Try again/ })).toBeOnTheScreen();
  });
});
