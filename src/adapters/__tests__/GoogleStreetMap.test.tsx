import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import fallImage from '../../../assets/markers/fall.png';
import { GoogleStreetMap } from '../GoogleStreetMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const SOUTH_WEST = { lat: 51.3, lon: 12.3 };
const NORTH_EAST = { lat: 51.4, lon: 12.5 };

function createMarker(kind, id = kind) {
  return { id, kind, accessibilityLabel: id, ...SOUTH_WEST };
}

function renderMap(props = {}) {
  render(
    <GoogleStreetMap
      initialBounds={{ southWest: SOUTH_WEST, northEast: NORTH_EAST }}
      lines={[]}
      markers={[]}
      onLoaded={jest.fn()}
      {...props}
    />,
  );
  return screen.root;
}

it('uses Google’s map without its link to the Google Maps app', () => {
  expect(renderMap().props).toMatchObject({ provider: 'google', toolbarEnabled: false });
});

it('opens on the padded bounds', () => {
  expect(renderMap().props.initialRegion).toEqual({
    latitude: expect.closeTo(51.35),
    longitude: expect.closeTo(12.4),
    latitudeDelta: expect.closeTo(0.13),
    longitudeDelta: expect.closeTo(0.26),
  });
});

it('gives a single position a region with an area', () => {
  const map = renderMap({ initialBounds: { southWest: SOUTH_WEST, northEast: SOUTH_WEST } });

  expect(map.props.initialRegion).toMatchObject({ latitudeDelta: 0.003, longitudeDelta: 0.003 });
});

it('dashes only a recording gap', () => {
  const points = [SOUTH_WEST, NORTH_EAST];
  const map = renderMap({ lines: [false, true].map((isGap) => ({ isGap, points })) });

  const dashPatterns = map.findAllByType('Polyline').map(({ props }) => props.lineDashPattern);

  expect(dashPatterns).toEqual([undefined, expect.any(Array)]);
});

it('gives the dash length in metres on iOS, and in pixels on Android', () => {
  const map = renderMap({ lines: [{ isGap: true, points: [SOUTH_WEST, NORTH_EAST] }] });

  const [dashLength] = map.findByType('Polyline').props.lineDashPattern;

  expect(dashLength).toBeCloseTo(Platform.OS === 'ios' ? 297 : 8, -1);
});

it('draws a fall with the bundled black image', () => {
  renderMap({ markers: [createMarker('fall')] });

  expect(screen.getByLabelText('fall').props).toMatchObject({
    image: fallImage,
    tracksViewChanges: false,
  });
});

it('leaves out ordinary overtakes when there are too many markers', () => {
  const overtakes = Array.from({ length: 200 }, (_, index) => createMarker('overtake', `${index}`));

  const map = renderMap({ markers: [...overtakes, createMarker('close_overtake')] });

  expect(map.findAllByType('Marker')).toEqual([screen.getByLabelText('close_overtake')]);
});

it('mounts 200 of 5,000 markers, with the fall among them', () => {
  const closeOvertakes = Array.from({ length: 4_999 }, (_, index) =>
    createMarker('close_overtake', `${index}`),
  );

  const map = renderMap({ markers: [...closeOvertakes, createMarker('fall')] });

  expect(map.findAllByType('Marker')).toHaveLength(200);
  expect(screen.getByLabelText('fall')).toBeOnTheScreen();
});

it('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  renderMap({ markers: [createMarker('fall', 'event-1')], onMarkerPress });

  fireEvent.press(screen.getByLabelText('event-1'));

  expect(onMarkerPress).toHaveBeenCalledWith('event-1');
});

it.each([
  ['press', [[SOUTH_WEST]]],
  ['marker-press', []],
])('reports a position only for a press beside the markers (%s)', (action, expectedCalls) => {
  const onPositionPress = jest.fn();
  const coordinate = { latitude: SOUTH_WEST.lat, longitude: SOUTH_WEST.lon };

  fireEvent.press(renderMap({ onPositionPress }), { nativeEvent: { action, coordinate } });

  expect(onPositionPress.mock.calls).toEqual(expectedCalls);
});

it('reports that the tiles are drawn', () => {
  const onLoaded = jest.fn();

  fireEvent(renderMap({ onLoaded }), 'mapLoaded');

  expect(onLoaded).toHaveBeenCalledTimes(1);
});
