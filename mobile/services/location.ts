import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { Fix } from './sync/device';
import { createSignal } from './sync/signal';

/** Why the last action got no position, when it is something that the user can put right. */
export type LocationProblem = 'refused' | 'switched_off';

export const locationProblems = createSignal<LocationProblem | undefined>();

let latestProblem: LocationProblem | undefined;
locationProblems.subscribe((problem) => (latestProblem = problem));

export const locationProblem = (): LocationProblem | undefined => latestProblem;
export const dismissLocationProblem = (): void => locationProblems.emit(undefined);

/** Undefined in a browser, where a page cannot open the settings. */
export const openLocationSettings = Platform.select<(problem: LocationProblem) => Promise<void>>({
  ios: () => Linking.openSettings(),
  android: (problem) =>
    problem === 'switched_off'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
});

const FRESH_FIX: Location.LocationOptions & { maximumAge: number } = {
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
  // Read on the web only, where the default is a position of any age.
  maximumAge: 0,
};

async function findProblem(): Promise<LocationProblem | undefined> {
  // Asked each time, since a one-time grant lapses. The system shows nothing when the answer is already settled.
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED) return 'refused';
  return (await Location.hasServicesEnabledAsync()) ? undefined : 'switched_off';
}

/** The only place that asks for permission or for a position. */
export async function locate(): Promise<Fix | undefined> {
  const problem = await findProblem();
  locationProblems.emit(problem);
  if (problem) return undefined;
  const { coords } = await Location.getCurrentPositionAsync(FRESH_FIX);
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}
