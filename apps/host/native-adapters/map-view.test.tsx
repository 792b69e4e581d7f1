import Ionicons from '@expo/vector-icons/Ionicons';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapViewProps } from '@/lib/device-adapters';
import '@/lib/i18n';

import { MapView } from './map-view';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: View, PROVIDER_GOOGLE: 'google' };
});

const LAGOS = { lat: 37.1, lng: -8.67 };

// An icon otherwise loads its font after it mounts, which is outside `act`.
beforeAll(() => Ionicons.loadFont());

function renderMap({ hasKey = true, ...props }: Partial<MapViewProps> & { hasKey?: boolean } = {}) {
  Constants.expoConfig!.extra = { hasGoogleMapsKey: { ios: hasKey, android: hasKey } };
  render(<MapView label="Map" center={LAGOS} {...props} />);
}

test('a build with a key uses Google Maps', () => {
  renderMap();

  expect(screen.getByLabelText('Map')).toHaveProp('provider', 'google');
});

test('a build without a key never starts Google Maps', () => {
  renderMap({ hasKey: false });

  if (Platform.OS === 'ios') expect(screen.getByLabelText('Map').props.provider).toBeUndefined();
  else expect(screen.getByText(/The map isn't available/)).toBeOnTheScreen();
});

test('the first view contains every marker', () => {
  renderMap({ markers: [{ id: 'cove', title: 'Cove', lat: 37.3, lng: -8.67 }] });

  const { latitude, latitudeDelta } = screen.getByLabelText('Map').props.initialRegion;
  expect(latitude + latitudeDelta / 2).toBeGreaterThan(37.3);
  expect(latitude - latitudeDelta / 2).toBeLessThan(LAGOS.lat);
});

test('a tap on the map moves the pin', () => {
  const onPinChange = jest.fn();
  renderMap({ onPinChange });

  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: { coordinate: { latitude: 37.2, longitude: -8.6 } },
  });

  expect(onPinChange).toHaveBeenCalledWith({ lat: 37.2, lng: -8.6 });
});
