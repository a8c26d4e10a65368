import { setAccessToken, setTelemetryEnabled, snapshotManager } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createMapComponents } from '@/native/map/createMapComponents';
import { MapboxMapView } from '@/native/map/MapboxMapView';
import { MapboxPinMap } from '@/native/map/MapboxPinMap';
import { MapboxStaticMap } from '@/native/map/MapboxStaticMap';

jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  Images: 'Images',
  ShapeSource: 'ShapeSource',
  CircleLayer: 'CircleLayer',
  SymbolLayer: 'SymbolLayer',
  PointAnnotation: 'PointAnnotation',
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
  snapshotManager: { takeSnap: jest.fn() },
}));

const CENTER = { lat: 41.9, lng: -87.6 };
const OTHER_POSITION = { lat: 41.8, lng: -87.7 };
const CAMERA = { center: CENTER, zoom: 12 };
const setCamera = jest.fn();

function renderMap(element) {
  render(element, { createNodeMock: () => ({ setCamera }) });
}

function emitMapEvent(eventName, isGestureActive = false) {
  fireEvent(screen.root, eventName, {
    properties: { center: [-87.6, 41.9], zoom: 12, bounds: { ne: [-87.5, 42], sw: [-87.7, 41.8] } },
    gestures: { isGestureActive },
  });
}

beforeEach(() => jest.clearAllMocks());

describe('createMapComponents', () => {
  it('returns null and calls nothing without a token', () => {
    expect(createMapComponents(undefined)).toBeNull();
    expect(setAccessToken).not.toHaveBeenCalled();
  });

  it('turns telemetry off only after the token is set', async () => {
    createMapComponents('pk.test');
    expect(setTelemetryEnabled).not.toHaveBeenCalled();

    await setAccessToken.mock.results[0].value;

    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });
});

describe('MapboxMapView', () => {
  const props = {
    camera: CAMERA,
    markers: [
      { id: 'a', ...CENTER, count: 1, ratingLabel: '4.9' },
      { id: 'b', ...CENTER, count: 1, ratingLabel: null },
      { id: 'c', ...CENTER, count: 12, ratingLabel: null },
    ],
    selectedMarkerId: 'a',
    userPosition: null,
    bottomInset: 0,
    onMarkerPress: jest.fn(),
    onRegionChange: jest.fn(),
  };
  const getMarkerSource = () => screen.UNSAFE_getByProps({ id: 'markers' });

  beforeEach(() => renderMap(<MapboxMapView {...props} />));

  it('describes each kind of marker as a feature', () => {
    expect(getMarkerSource().props.shape.features).toMatchObject([
      {
        geometry: { coordinates: [-87.6, 41.9] },
        properties: { kind: 'rated', label: '4.9', isSelected: true },
      },
      { properties: { kind: 'unrated', isSelected: false } },
      { properties: { kind: 'cluster', label: '12' } },
    ]);
  });

  it('reports the marker of a pressed feature', () => {
    fireEvent.press(getMarkerSource(), { features: [getMarkerSource().props.shape.features[2]] });

    expect(props.onMarkerPress).toHaveBeenCalledWith(props.markers[2]);
  });

  it('reports the first region once, however often the map becomes idle', () => {
    emitMapEvent('mapIdle');
    emitMapEvent('mapIdle');

    const bounds = { north: 42, east: -87.5, south: 41.8, west: -87.7 };
    expect(props.onRegionChange.mock.calls).toEqual([[{ ...CAMERA, bounds }, false]]);
  });

  it('reports a fling as a user gesture', () => {
    emitMapEvent('cameraChanged', true);
    emitMapEvent('cameraChanged', false);
    emitMapEvent('mapIdle');

    expect(props.onRegionChange).toHaveBeenCalledWith(expect.anything(), true);
  });

  it('moves to a new camera object, also with the same values', () => {
    screen.rerender(<MapboxMapView {...props} camera={{ ...CAMERA }} />);

    expect(setCamera.mock.calls).toMatchObject([
      [{ centerCoordinate: [-87.6, 41.9], zoomLevel: 12 }],
    ]);
  });
});

describe('MapboxPinMap', () => {
  const props = { position: CENTER, zoom: 15, onPositionChange: jest.fn() };
  const otherFeature = { geometry: { coordinates: [-87.7, 41.8] } };

  beforeEach(() => renderMap(<MapboxPinMap {...props} />));

  it.each([
    ['PointAnnotation', 'dragEnd'],
    ['MapView', 'press'],
  ])('reports the position of a %s %s', (type, eventName) => {
    fireEvent(screen.UNSAFE_getByType(type), eventName, otherFeature);

    expect(props.onPositionChange).toHaveBeenCalledWith(OTHER_POSITION);
  });

  it('follows a position that is set from outside', () => {
    screen.rerender(<MapboxPinMap {...props} position={OTHER_POSITION} />);

    expect(setCamera.mock.lastCall[0].centerCoordinate).toEqual([-87.7, 41.8]);
  });

  it('keeps its camera when the user drops the pin', () => {
    fireEvent(screen.UNSAFE_getByType('PointAnnotation'), 'dragEnd', otherFeature);
    screen.rerender(<MapboxPinMap {...props} position={OTHER_POSITION} />);

    expect(setCamera).not.toHaveBeenCalled();
  });
});

describe('MapboxStaticMap', () => {
  async function renderSnapshotSource() {
    render(<MapboxStaticMap camera={CAMERA} />);
    await act(async () =>
      fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 96, height: 64 } } }),
    );
    return screen.UNSAFE_getByType(Image).props.source;
  }

  it('shows a snapshot once it has a size', async () => {
    snapshotManager.takeSnap.mockResolvedValue('data:image/png;base64,AA==');

    expect(await renderSnapshotSource()).toBe('data:image/png;base64,AA==');
  });

  it('stays empty when the snapshot fails', async () => {
    snapshotManager.takeSnap.mockRejectedValue(new Error('Snapshot failed'));

    expect(await renderSnapshotSource()).toBeNull();
  });
});
