import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const environment: Partial<Record<string, string>> = process.env;

const APPLICATION_ID = 'app.sijil';
const BRAND_AMBER = '#F59E0B';

/** The same texts in Arabic are in assets/locales/ar.json. */
const PERMISSION_TEXTS = {
  camera: 'Sijil uses the camera to photograph your vehicle and receipts.',
  photos: 'Sijil attaches the photos you choose to your vehicle and receipts.',
  location: 'Sijil saves where you filled up when you tap "Use current location".',
  faceId: 'Sijil uses Face ID to unlock your records.',
};

const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'PurchaseHistory',
  'OtherFinancialInfo',
  'PreciseLocation',
  'PhotosorVideos',
  'OtherUserContent',
];

/** The reasons that React Native and the Expo modules declare in their own manifests. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

function requireHttpsUrl(name: string): string {
  const value = environment[name];
  if (!value?.startsWith('https://')) {
    throw new Error(
      `${name} must be an https:// address in a release build, got ${value ?? 'no value'}. ` +
        'For development, run "npm run dev".',
    );
  }
  return value.replace(/\/$/, '');
}

/** The plugin takes the iOS client id with its dot-separated parts reversed. */
function createGooglePlugins(iosClientId: string | undefined): NonNullable<ExpoConfig['plugins']> {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

function createConfig(): ExpoConfig {
  const { GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID } = environment;
  return {
    name: 'Sijil',
    slug: 'sijil',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { ar: './assets/locales/ar.json' },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
        NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((name) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
      },
    },
    android: {
      package: APPLICATION_ID,
      // A restored copy of the queue and cursors would not match the server.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BRAND_AMBER,
      },
      // DETECT_SCREEN_CAPTURE stays: expo-screen-capture registers its callback at every launch.
      // WRITE_EXTERNAL_STORAGE stays: before Android 10, expo-image-picker's camera requires it.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: [
      '@react-native-community/datetimepicker',
      [
        'expo-image-picker',
        {
          cameraPermission: PERMISSION_TEXTS.camera,
          photosPermission: PERMISSION_TEXTS.photos,
          microphonePermission: false,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXTS.faceId }],
      ['expo-localization', { supportedLocales: ['en', 'ar'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: PERMISSION_TEXTS.location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_AMBER }],
      [
        'expo-secure-store',
        { faceIDPermission: PERMISSION_TEXTS.faceId, configureAndroidBackup: false },
      ],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_AMBER },
      ],
      ...createGooglePlugins(GOOGLE_IOS_CLIENT_ID),
    ],
    extra: {
      apiUrl: requireHttpsUrl('API_URL'),
      termsUrl: requireHttpsUrl('TERMS_URL'),
      privacyUrl: requireHttpsUrl('PRIVACY_URL'),
      applicationId: APPLICATION_ID,
      googleWebClientId: GOOGLE_WEB_CLIENT_ID,
      googleIosClientId: GOOGLE_IOS_CLIENT_ID,
    },
  };
}

/** All notifications are local, but expo-notifications adds the push entitlement. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

export default () => removePushEntitlement(createConfig());
