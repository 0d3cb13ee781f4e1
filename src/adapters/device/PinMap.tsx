import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';

import { useThemeColors } from '@/hooks/useThemeColors';

import type { Coordinates, PinMapProps } from '../types';

const CITY_SPAN_DEGREES = 0.12;
const STREET_SPAN_DEGREES = 0.01;

/** Android crashes when a map renders without a Google Maps key. iOS uses Apple Maps. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Fills its parent, which sets the size. */
export function PinMap({ center, pin, onPinChange, accessibilityLabel }: PinMapProps) {
  const colors = useThemeColors();
  const isEditable = onPinChange !== undefined;
  const span = pin ? STREET_SPAN_DEGREES : CITY_SPAN_DEGREES;
  const changePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialRegion={{ ...toLatLng(pin ?? center), latitudeDelta: span, longitudeDelta: span }}
      scrollEnabled={isEditable}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onPress={changePin}
      onPoiClick={changePin}
    >
      {pin && <Marker coordinate={toLatLng(pin)} pinColor={colors.primary} />}
    </MapView>
  );
}
