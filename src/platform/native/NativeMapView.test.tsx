import { act, render } from '@testing-library/react-native';

import { positionLook, positionSource } from '@core/scene/positionOverlay';
import { sheetOverlay } from '@core/scene/sheetOverlay';
import { mapInk } from '@ui/tokens';

import { NativeMapView } from './NativeMapView';

const mockEaseTo = jest.fn();
jest.mock('@maplibre/maplibre-react-native', () => ({
  ...Object.fromEntries(
    ['Map', 'Layer', 'Images', 'GeoJSONSource', 'RasterSource'].map((name) => [name, name]),
  ),
  Camera({ ref }) {
    ref.current = { easeTo: mockEaseTo };
    return null;
  },
}));

function mount(change) {
  const props = {
    baseStyle: { version: 8 },
    initialCamera: { centre: [1, 2], zoom: 3, bearingDeg: 0 },
    overlays: [],
    move: null,
    onCamera: jest.fn(),
    ...change,
  };
  const { UNSAFE_getAllByType: all } = render(<NativeMapView {...props} />);
  return { props, propsOf: (type) => all(type).map((node) => node.props) };
}

test('the camera is neither moved nor reported until the style has loaded', () => {
  const { props, propsOf } = mount({ move: { centre: [4, 5], zoom: 6, durationMs: 400 } });
  const nativeEvent = {
    center: [7, 8],
    zoom: 9,
    bearing: 10,
    userInteraction: true,
    animated: false,
  };
  propsOf('Map')[0].onRegionDidChange({ nativeEvent });
  expect(mockEaseTo).not.toHaveBeenCalled();
  expect(props.onCamera).not.toHaveBeenCalled();

  act(() => propsOf('Map')[0].onDidFinishLoadingStyle());
  propsOf('Map')[0].onRegionDidChange({ nativeEvent });
  expect(mockEaseTo).toHaveBeenCalledWith({ center: [4, 5], zoom: 6, duration: 400 });
  expect(props.onCamera).toHaveBeenCalledWith(
    { centre: [7, 8], zoom: 9, bearingDeg: 10 },
    { byUser: true, settled: true },
  );
});

test('a sheet that arrives after the position dot is still drawn below it', () => {
  const dot = {
    ...positionLook(mapInk, { source: 1 }, false),
    source: positionSource({ at: [1, 2], accuracyM: 5 }, 0),
  };
  const sheet = sheetOverlay(
    { tilesPath: 'a.pmtiles', pyramid: { tileSize: 512 } },
    'file:///a.pmtiles',
  );
  const { propsOf } = mount({ overlays: [dot, sheet] });
  expect(propsOf('RasterSource')).toMatchObject([
    { url: 'pmtiles://file:///a.pmtiles', tileSize: 256 },
  ]);
  expect(propsOf('Layer').map(({ beforeId }) => beforeId)).toEqual([
    ...Array(4).fill('above-position'),
    'above-sheet',
  ]);
});
