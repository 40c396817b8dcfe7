import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { NativeMapSurface } from './NativeMapSurface';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class NativeView extends Component {
    animateToRegion = jest.fn();
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: class extends NativeView {},
    Marker: class extends NativeView {},
  };
});

const coordinate = { latitude: 51.5, longitude: -0.1 };
const region = { ...coordinate, latitudeDelta: 1, longitudeDelta: 1 };

function renderMap() {
  const marker = {
    key: 'booth1',
    coordinate,
    accessibilityLabel: 'Mirror 1',
    view: <Text>Pin</Text>,
    onPress: jest.fn(),
  };
  const props = { targetRegion: region, markers: [marker], onRegionChange: jest.fn() };
  render(<NativeMapSurface {...props} />);
  return { props, marker, map: screen.UNSAFE_getByType(MapView) };
}

test('opens on the target region without showing the phone’s location', () => {
  const { map } = renderMap();

  expect(map.props.initialRegion).toBe(region);
  expect(map.props.showsUserLocation).toBeUndefined();
});

test('moves to a new target region', () => {
  const { props, map } = renderMap();
  const targetRegion = { ...region, latitude: 52 };

  screen.rerender(<NativeMapSurface {...props} targetRegion={targetRegion} />);

  expect(map.instance.animateToRegion.mock.calls).toEqual([[targetRegion]]);
});

test('passes on a press of a marker', () => {
  const { marker } = renderMap();

  fireEvent.press(screen.getByText('Pin'));

  expect(marker.onPress).toHaveBeenCalledTimes(1);
});

test('stops redrawing a marker once it has been drawn', () => {
  renderMap();

  act(() => jest.advanceTimersByTime(1000));

  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});
