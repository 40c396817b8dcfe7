import type { ExpoConfig } from 'expo/config';

const applicationId = process.env.BOOTHLINE_APPLICATION_ID || 'app.boothline';
const passkeyDomain = process.env.EXPO_PUBLIC_PASSKEY_DOMAIN;
const buildNumber = process.env.BOOTHLINE_BUILD_NUMBER || '1';
const photosPermission =
  'Boothline uses the photos you choose in lock screens, messages and print templates.';
const savePhotosPermission = 'Boothline saves the event photos and videos that you choose.';

/** `assetDirectory` is relative to the Expo project root, which differs for the dev entry. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Boothline',
    slug: 'boothline',
    scheme: 'boothline',
    version: '0.1.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      buildNumber,
      associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: applicationId,
      versionCode: Number(buildNumber),
      googleServicesFile: process.env.BOOTHLINE_GOOGLE_SERVICES_FILE || undefined,
      // A backup would copy the sign-in session to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: '#0f172a',
      },
      // The template and the libraries declare these for features that the app does not use.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ],
    },
    extra: { eas: { projectId: process.env.BOOTHLINE_EXPO_PROJECT_ID } },
    plugins: [
      '@react-native-community/datetimepicker',
      [
        'expo-image-picker',
        { photosPermission, cameraPermission: false, microphonePermission: false },
      ],
      ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
      ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png`, color: '#2563eb' }],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.BOOTHLINE_GOOGLE_MAPS_API_KEY }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 140,
          backgroundColor: '#f5c563',
        },
      ],
    ],
  };
}

export default createAppConfig('./assets');
