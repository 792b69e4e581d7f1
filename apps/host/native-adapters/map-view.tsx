import { colors, spacing } from '@porchlight/theme';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import type { Coordinates, MapViewProps } from '@/lib/device-adapters';
import { computeMapRegion } from '@/lib/device-adapters/map-region';

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function UnavailableMap({ style }: Pick<MapViewProps, 'style'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.unavailable, style]}>
      <Icon name="map-outline" size={32} color="accent" />
      <Text variant="caption" color="secondary" align="center">
        {t('map.unavailable')}
      </Text>
    </View>
  );
}

/** Google Maps crashes without a key, so such a build uses Apple Maps on iOS and none on Android. */
export function MapView(props: MapViewProps): ReactElement {
  const {
    label,
    markers = [],
    onMarkerPress,
    pin,
    onPinChange,
    isInteractive = true,
    style,
  } = props;
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
  if (!hasGoogleMapsKey && Platform.OS === 'android') return <UnavailableMap style={style} />;

  const region = computeMapRegion(props);

  function movePin({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <View style={[styles.frame, !isInteractive && styles.static, style]}>
      <NativeMapView
        aria-label={label}
        provider={hasGoogleMapsKey ? PROVIDER_GOOGLE : undefined}
        initialRegion={region}
        region={isInteractive ? undefined : region}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onPress={movePin}
        onPoiClick={movePin}
        style={StyleSheet.absoluteFill}
      >
        {markers.map((marker) => (
          <Marker
            // Android does not redraw a marker when only `pinColor` changes.
            key={`${marker.id}:${marker.isSelected}`}
            aria-label={marker.title}
            coordinate={convertToLatLng(marker)}
            pinColor={marker.isSelected ? colors.gold : colors.navy}
            onPress={() => onMarkerPress?.(marker.id)}
          />
        ))}
        {pin && (
          <Marker
            coordinate={convertToLatLng(pin)}
            pinColor={colors.gold}
            draggable={onPinChange !== undefined}
            onDragEnd={movePin}
          />
        )}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.accentTint },
  static: { pointerEvents: 'none' },
  unavailable: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.accentTint,
  },
});
