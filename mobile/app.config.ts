import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'com.fieldservicestaff.app';
const BRAND = { light: '#014F8F', dark: '#004D43' };
const LOCATION_REASON = {
  en: 'Your location is recorded only when you start or end your workday and at each step of a service call.',
  fr: 'Votre position est enregistrée uniquement au début et à la fin de votre journée, et à chaque étape d’une intervention.',
};

const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Field Service Staff',
  slug: 'field-service-staff',
  scheme: 'fieldservicestaff',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: {
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASON.en } },
    fr: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASON.fr } },
  },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // A restored backup would bring another day's queue, and clients' signatures, onto a new phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/mark.png',
      monochromeImage: './assets/images/mark.png',
      backgroundColor: BRAND.light,
    },
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    config: mapsKey ? { googleMaps: { apiKey: mapsKey } } : undefined,
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        isIosBackgroundLocationEnabled: false,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/mark.png',
        imageWidth: 240,
        backgroundColor: BRAND.light,
        dark: { backgroundColor: BRAND.dark },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  // Google's map crashes without a key, so the app must know whether it was built with one.
  extra: { hasMapsKey: Boolean(mapsKey) },
};

export default config;
