import type { ExpoConfig } from 'expo/config';
import {
  withAppBuildGradle,
  withEntitlementsPlist,
  type ConfigPlugin
} from 'expo/config-plugins';
import brand from './src/theme/brand-colors.json';

const APP_ID = 'app.shootingsport.training';

const cameraPermission =
  'The camera reads the holes in a paper target. The picture never leaves this device.';
const photosPermission =
  'A photo that you choose is scored on this device, and is not uploaded.';

const androidPermissions = (...names: string[]) =>
  names.map(name => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Shooting Sport Training',
  slug: 'shooting-sport-training',
  version: '0.3.0',
  scheme: 'shootingsport',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription:
          'La cámara lee los impactos de un blanco de papel. La imagen no sale de este dispositivo.',
        NSPhotoLibraryUsageDescription:
          'La foto que elijas se puntúa en este dispositivo y no se sube a ningún sitio.'
      }
    }
  },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // A restored store would be unreadable without its key; the server restores it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: brand.page.dark
    },
    // The timer's cues must be on time while the app is in the background.
    permissions: androidPermissions('SCHEDULE_EXACT_ALARM'),
    blockedPermissions: androidPermissions(
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE'
    )
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false
      }
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false
      }
    ],
    [
      'expo-image-picker',
      { cameraPermission, photosPermission, microphonePermission: false }
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: brand.orange,
        sounds: ['load', 'attention', 'start', 'warning', 'stop'].map(
          cue => `./assets/tones/${cue}.wav`
        )
      }
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        imageWidth: 160,
        image: './assets/splash-light.png',
        backgroundColor: brand.page.light,
        dark: {
          image: './assets/splash-dark.png',
          backgroundColor: brand.page.dark
        }
      }
    ]
  ],
  experiments: { baseUrl: '/app', reactCompiler: true }
};

/** Every notification is local, so the push entitlement that the plugin adds goes. */
const withoutPush: ConfigPlugin = base =>
  withEntitlementsPlist(base, project => {
    delete project.modResults['aps-environment'];

    return project;
  });

/** The template signs a release with a public key, with which anyone could sign an update. */
const withUnsignedRelease: ConfigPlugin = base =>
  withAppBuildGradle(base, project => {
    project.modResults.contents = project.modResults.contents.replace(
      /(\brelease \{[^}]*?)\s*signingConfig signingConfigs\.debug/,
      '$1'
    );

    return project;
  });

export default withUnsignedRelease(withoutPush(config));
