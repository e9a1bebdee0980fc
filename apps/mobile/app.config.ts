import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.shootingsport.training';

const config: ExpoConfig = {
  name: 'Shooting Sport Training',
  slug: 'shooting-sport-training',
  version: '0.1.0',
  scheme: 'shootingsport',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app', reactCompiler: true }
};

export default config;
