import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import type * as ExpoMaps from 'expo-maps';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const STREET_ZOOM = 15;
/** Before it, expo-maps has no map to draw. */
const FIRST_IOS_WITH_MAP = 17;

export interface PlaceMapProps {
  lat: number;
  lng: number;
  /** What a screen reader says. */
  label: string;
}

/** Importing expo-maps throws in Expo Go, which lacks it, and Google's map crashes without a key. */
function loadMaps(): typeof ExpoMaps | undefined {
  const canDraw =
    Platform.OS === 'android'
      ? Constants.expoConfig?.extra?.hasMapsKey === true
      : parseInt(String(Platform.Version), 10) >= FIRST_IOS_WITH_MAP;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return canDraw && requireOptionalNativeModule('ExpoMaps') ? require('expo-maps') : undefined;
}

/** One marker on the platform's map, or nothing where there is no map. */
export function PlaceMap({ lat, lng, label }: PlaceMapProps): ReactElement | null {
  const maps = loadMaps();
  if (!maps) return null;
  const coordinates = { latitude: lat, longitude: lng };
  const shown = { style: styles.map, cameraPosition: { coordinates, zoom: STREET_ZOOM }, markers: [{ coordinates }] };
  return (
    // The camera's position is only its first, so another place takes a new map.
    <View key={`${lat},${lng}`} accessible role="img" aria-label={label} style={styles.frame}>
      {Platform.OS === 'android' ? (
        <maps.GoogleMaps.View {...shown} uiSettings={{ mapToolbarEnabled: false, myLocationButtonEnabled: false }} />
      ) : (
        <maps.AppleMaps.View {...shown} uiSettings={{ myLocationButtonEnabled: false }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: 220, borderRadius: 10, overflow: 'hidden' }, map: { flex: 1 } });
