import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const APPLICATION_ID = 'com.sttairport.flightinfo';
const BRAND_COLORS = { light: '#06395C', dark: '#061427', accent: '#00698A' };

/** Google's published sample apps, which serve only test ads. */
const TEST_ADMOB_PUBLISHER = 'ca-app-pub-3940256099942544';
const TEST_ADMOB_APP_IDS = {
  iosAppId: `${TEST_ADMOB_PUBLISHER}~1458002511`,
  androidAppId: `${TEST_ADMOB_PUBLISHER}~3347511713`,
};

function createAdMobIdSchema(separator: '~' | '/'): z.ZodType<string> {
  const error = `Expected an AdMob id of the form ca-app-pub-<publisher>${separator}<number>`;
  return z
    .string({ error })
    .regex(new RegExp(`^ca-app-pub-\\d+${separator}\\d+$`), { error })
    .refine((id) => !id.startsWith(TEST_ADMOB_PUBLISHER), "Expected your own AdMob id, not Google's test id");
}

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'Expected an https:// URL' });

/** eas.json sets APP_VARIANT. Without it, as in `expo start` and `expo export`, no variable is required. */
const environmentSchema = z.discriminatedUnion('APP_VARIANT', [
  z.object({ APP_VARIANT: z.literal('development') }),
  z.object({ APP_VARIANT: z.literal('preview'), EXPO_PUBLIC_API_URL: httpsUrlSchema }),
  z.object({
    APP_VARIANT: z.literal('production'),
    EXPO_PUBLIC_API_URL: httpsUrlSchema,
    ADMOB_IOS_APP_ID: createAdMobIdSchema('~'),
    ADMOB_ANDROID_APP_ID: createAdMobIdSchema('~'),
    EXPO_PUBLIC_ADMOB_IOS_BANNER_ID: createAdMobIdSchema('/'),
    EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID: createAdMobIdSchema('/'),
  }),
]);

function parseEnvironment(): z.infer<typeof environmentSchema> {
  const variant = process.env.APP_VARIANT || 'development';
  const result = environmentSchema.safeParse({ ...process.env, APP_VARIANT: variant });
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
    throw new Error(
      `Invalid environment for APP_VARIANT=${variant} (see docs/release.md):\n${problems.join('\n')}`,
    );
  }
  return result.data;
}

export default function createAppConfig(): ExpoConfig {
  const environment = parseEnvironment();
  const isDevelopment = environment.APP_VARIANT === 'development';
  const adMobAppIds =
    environment.APP_VARIANT === 'production'
      ? { iosAppId: environment.ADMOB_IOS_APP_ID, androidAppId: environment.ADMOB_ANDROID_APP_ID }
      : TEST_ADMOB_APP_IDS;

  return {
    name: 'Airport Flight Info',
    slug: 'airport-flight-info',
    version: '1.0.0',
    scheme: 'sttairport',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Only a development build reaches Metro and the API over HTTP on the local network.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
      },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon-foreground.png',
        backgroundImage: './assets/adaptive-icon-background.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      '@maplibre/maplibre-react-native',
      '@react-native-community/datetimepicker',
      ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
      'expo-document-picker',
      'expo-file-system',
      'expo-font',
      'expo-localization',
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Your location shows how far away places on St. Thomas are. It stays on this phone.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLORS.accent }],
      'expo-sharing',
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: BRAND_COLORS.light,
          dark: { image: './assets/splash-icon.png', backgroundColor: BRAND_COLORS.dark },
        },
      ],
      'expo-sqlite',
      'expo-status-bar',
      // Measurement must not start before the consent flow has finished.
      ['react-native-google-mobile-ads', { ...adMobAppIds, delayAppMeasurementInit: true }],
    ],
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
}
