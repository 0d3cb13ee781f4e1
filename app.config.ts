import type { ExpoConfig } from 'expo/config';
import { withPodfile, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import englishPermissionTexts from './locales/en.json';

interface XcodeBuildSettings {
  addBuildProperty: (name: string, value: string, configuration: string) => void;
}

const APPLICATION_ID = 'app.denkas';
const BRAND_COLOR = '#B13239';
const RELEASE_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'GOOGLE_SERVICES_JSON',
  'GOOGLE_SERVICE_INFO_PLIST',
];

const { APP_VARIANT, GOOGLE_MAPS_API_KEY, GOOGLE_SERVICES_JSON, GOOGLE_SERVICE_INFO_PLIST } =
  process.env;

const missingVariables = RELEASE_VARIABLES.filter((name) => !process.env[name]);
if (APP_VARIANT === 'release' && missingVariables.length > 0) {
  throw new Error(`APP_VARIANT=release requires ${missingVariables.join(', ')}.`);
}

const hasFirebaseFiles = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICE_INFO_PLIST);
const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

/** The Firebase pods are linked even without their plugin, and static frameworks exclude SPM. */
const withFirebaseFromCocoaPods: ConfigPlugin = (config) =>
  withPodfile(config, (podfileConfig) => {
    const setting = '$RNFirebaseDisableSPM = true\n';
    const { modResults } = podfileConfig;
    modResults.contents = setting + modResults.contents.replace(setting, '');
    return podfileConfig;
  });

/** Moves Hermes's debug information from the iOS bundle into a source map, as Android does by default. */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults as XcodeBuildSettings;
    project.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return projectConfig;
  });

const permissionTexts = englishPermissionTexts.ios;

const config: ExpoConfig = {
  name: 'Denkas',
  slug: 'denkas',
  scheme: 'denkas',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', tr: './locales/tr.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICE_INFO_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
    [
      'expo-calendar',
      {
        calendarPermission: permissionTexts.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    '@react-native-community/datetimepicker',
    ...(hasFirebaseFiles ? firebasePlugins : []),
  ],
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
};

export default withIosSourceMap(hasFirebaseFiles ? config : withFirebaseFromCocoaPods(config));
