import '../../test/native/native-modules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text, useColorScheme } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { testOnAndroid, testOnIos } from '../../test/native/platform-test';
import { TileMap } from './tile-map';

jest.useFakeTimers();

const setRegion = jest.spyOn(MapView.prototype, 'setRegion').mockImplementation(() => {});
const redrawMarker = jest.spyOn(Marker.prototype, 'redraw').mockImplementation(() => {});

const BOAT_MARKER = {
  id: 'boat',
  position: { lat: 0, lon: 1 },
  accessibilityLabel: 'Your boat',
  icon: <Text>Boat icon</Text>,
  size: 24,
  onPress: jest.fn(),
};
const MOVED_MARKER = { ...BOAT_MARKER, position: { lat: 0, lon: 2 } };
const DEFAULT_PROPS = {
  segments: [],
  markers: [BOAT_MARKER],
  createLines: (segments) => segments.map((segment) => ({ ...segment, color: 'blue', width: 3 })),
  onScaleChange: jest.fn(),
  onTileError: jest.fn(),
};

function createSegment(longitudes, isGap = false) {
  return { isGap, coordinates: longitudes.map((lon) => ({ lat: 0, lon })) };
}

const emitMapEvent = (name, nativeEvent = {}) => fireEvent(screen.root, name, { nativeEvent });
const updateMap = (props) => screen.rerender(<TileMap {...DEFAULT_PROPS} {...props} />);
const getPolylineProps = () => screen.UNSAFE_getAllByType(Polyline).map(({ props }) => props);
const getMarkerZIndex = (label) => screen.getByLabelText(label).props.zIndex;

function renderMap(props = {}) {
  render(<TileMap {...DEFAULT_PROPS} {...props} />);
  emitMapEvent('layout', { layout: { width: 400, height: 800 } });
}

function renderReadyMap(props = {}) {
  renderMap(props);
  emitMapEvent('mapReady');
}

describe('overlays', () => {
  test('only gaps are dashed', () => {
    renderReadyMap({ segments: [createSegment([1, 2]), createSegment([2, 3], true)] });

    expect(getPolylineProps()).toMatchObject([
      { lineDashPattern: undefined },
      { lineDashPattern: [expect.any(Number), expect.any(Number)] },
    ]);
  });

  test('a track across the antimeridian is drawn as two short lines', () => {
    renderReadyMap({ segments: [createSegment([179.99, -179.99])] });

    expect(getPolylineProps()).toMatchObject([
      { coordinates: [{ longitude: 179.99 }, { longitude: 180 }] },
      { coordinates: [{ longitude: -180 }, { longitude: -179.99 }] },
    ]);
  });

  test('lines have their own stroke, and are stacked in order', () => {
    renderReadyMap({
      segments: [createSegment([1, 2])],
      createLines: ([segment]) => [
        { ...segment, color: 'navy', width: 6 },
        { ...segment, color: 'green', width: 3 },
      ],
    });

    expect(getPolylineProps()).toMatchObject([
      { strokeColor: 'navy', strokeWidth: 6, zIndex: 0 },
      { strokeColor: 'green', strokeWidth: 3, zIndex: 1 },
    ]);
  });

  test('pressing a marker calls its handler', () => {
    renderReadyMap();

    fireEvent.press(screen.getByLabelText('Your boat'), {});

    expect(BOAT_MARKER.onPress).toHaveBeenCalledTimes(1);
  });

  testOnAndroid('a marker is redrawn when its icon changes', () => {
    renderReadyMap();
    redrawMarker.mockClear();

    updateMap({ markers: [{ ...BOAT_MARKER, icon: <Text>Rotated icon</Text> }] });

    expect(redrawMarker).toHaveBeenCalledTimes(1);
  });

  testOnAndroid('a marker whose image loads minutes late is redrawn within 8 s', () => {
    renderReadyMap();
    act(() => jest.advanceTimersByTime(300_000));
    redrawMarker.mockClear();

    act(() => jest.advanceTimersByTime(8000));

    expect(redrawMarker).toHaveBeenCalledTimes(1);
  });

  test('markers are remounted when a polyline is inserted before them', () => {
    renderReadyMap();
    const { instance } = screen.UNSAFE_getByType(Marker);

    updateMap({ segments: [createSegment([1, 2])] });

    expect(screen.UNSAFE_getByType(Marker).instance === instance).toBe(false);
  });

  testOnIos('a marker is remounted when its size changes', () => {
    renderReadyMap();
    const { instance } = screen.UNSAFE_getByType(Marker);

    updateMap({ markers: [{ ...BOAT_MARKER, size: 76 }] });

    expect(screen.UNSAFE_getByType(Marker).instance === instance).toBe(false);
  });

  test('markers are stacked after every line, and the cursor last', () => {
    renderReadyMap({
      segments: [createSegment([1, 2]), createSegment([2, 3])],
      cursor: { ...BOAT_MARKER, id: 'cursor', accessibilityLabel: 'Cursor' },
    });

    expect(['Your boat', 'Cursor'].map(getMarkerZIndex)).toEqual([2, 3]);
  });

  test('markers keep their zIndex when their order changes', () => {
    const otherMarker = { ...BOAT_MARKER, id: 'other', accessibilityLabel: 'Curlew' };
    renderReadyMap({ markers: [BOAT_MARKER, otherMarker] });

    updateMap({ markers: [otherMarker, BOAT_MARKER] });

    expect(['Your boat', 'Curlew'].map(getMarkerZIndex)).toEqual([0, 1]);
  });
});

describe('camera', () => {
  test('is not moved before the map is ready', () => {
    renderMap();

    expect(setRegion).not.toHaveBeenCalled();
  });

  test('fits a region shaped like the view', () => {
    renderReadyMap();

    const [region] = setRegion.mock.lastCall;
    expect(region.latitudeDelta / region.longitudeDelta).toBeCloseTo(2);
  });

  test.each([2, -358])('reports its scale for a longitudeDelta of %i', (longitudeDelta) => {
    renderReadyMap();

    fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', { longitudeDelta });

    expect(DEFAULT_PROPS.onScaleChange).toHaveBeenLastCalledWith(200);
  });

  test('is not refitted when the cursor is shown', () => {
    renderReadyMap();
    setRegion.mockClear();

    updateMap({ cursor: { ...MOVED_MARKER, id: 'cursor', accessibilityLabel: 'Cursor' } });

    expect(screen.getByLabelText('Cursor')).toBeOnTheScreen();
    expect(setRegion).not.toHaveBeenCalled();
  });

  test('keeps following the content after its own movement', () => {
    renderReadyMap();
    emitMapEvent('regionChangeStart', { isGesture: false });

    updateMap({ markers: [MOVED_MARKER] });

    expect(setRegion.mock.lastCall).toMatchObject([{ longitude: expect.closeTo(2) }]);
  });

  test.each([
    ['panDrag', {}],
    ['doublePress', {}],
    ['regionChangeStart', { isGesture: true }],
  ])('stops following the content after a %s gesture', (eventName, nativeEvent) => {
    renderReadyMap();
    emitMapEvent(eventName, nativeEvent);

    updateMap({ markers: [MOVED_MARKER] });

    expect(setRegion.mock.lastCall).toMatchObject([{ longitude: expect.closeTo(1) }]);
  });
});

test('the map is recreated when the colour scheme changes', () => {
  renderReadyMap();
  const { instance } = screen.UNSAFE_getByType(MapView);

  useColorScheme.mockReturnValueOnce('dark');
  updateMap({});

  expect(screen.UNSAFE_getByType(MapView).instance === instance).toBe(false);
});

describe('tile errors', () => {
  testOnAndroid('are reported when tiles do not load before the timeout', () => {
    renderReadyMap();

    act(() => jest.advanceTimersByTime(20_000));

    expect(DEFAULT_PROPS.onTileError).toHaveBeenCalledTimes(1);
  });

  testOnAndroid('are not delayed by a rerender with a new callback', () => {
    const onTileError = jest.fn();
    renderReadyMap();

    act(() => jest.advanceTimersByTime(15_000));
    updateMap({ onTileError });
    act(() => jest.advanceTimersByTime(5_000));

    expect(onTileError).toHaveBeenCalledTimes(1);
  });

  testOnAndroid('are not reported once tiles have loaded', () => {
    renderReadyMap();

    emitMapEvent('mapLoaded');
    act(() => jest.advanceTimersByTime(60_000));

    expect(DEFAULT_PROPS.onTileError).not.toHaveBeenCalled();
  });

  testOnIos('are not inferred, since Apple Maps has no load event', () => {
    renderReadyMap();

    act(() => jest.advanceTimersByTime(60_000));

    expect(DEFAULT_PROPS.onTileError).not.toHaveBeenCalled();
  });
});
