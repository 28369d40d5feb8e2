import type { ExpoConfig } from 'expo/config';

const BRAND = '#912338';
const APP_ID = process.env.PORTAL_APP_ID ?? 'uz.university.portal';
const CAMERA_USE = 'The camera photographs your work and confirms your identity in online exams.';

const config: ExpoConfig = {
  name: 'Talaba',
  slug: 'student-portal',
  scheme: 'studentportal',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './src/assets/mark.png', backgroundColor: BRAND },
    permissions: ['SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.WRITE_SETTINGS',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
    ],
  },
  web: { output: 'single', favicon: './src/assets/icon.png' },
  experiments: { baseUrl: process.env.PORTAL_WEB_BASE },
  plugins: [
    'expo-router',
    'expo-secure-store',
    'expo-localization',
    'expo-web-browser',
    'expo-video',
    'expo-background-task',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './src/assets/mark.png', backgroundColor: BRAND }],
    ['expo-notifications', { icon: './src/assets/mark.png', color: BRAND }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USE,
        photosPermission: 'You can attach a photo to a message or to a reason for an absence.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks the app.' }],
  ],
};

export default config;
