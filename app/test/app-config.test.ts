import createAppConfig from '../app.config';

const PRODUCTION_ENVIRONMENT = {
  APP_VARIANT: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  ADMOB_IOS_APP_ID: 'ca-app-pub-1~1',
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-1~2',
  EXPO_PUBLIC_ADMOB_IOS_BANNER_ID: 'ca-app-pub-1/3',
  EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID: 'ca-app-pub-1/4',
};

function setEnvironment(variables: Record<string, string | undefined>): void {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
}

afterEach(() => jest.restoreAllMocks());

it("uses Google's test app ids when no variable is set", () => {
  setEnvironment({});

  expect(createAppConfig().plugins).toContainEqual([
    'react-native-google-mobile-ads',
    expect.objectContaining({ iosAppId: 'ca-app-pub-3940256099942544~1458002511' }),
  ]);
});

it('uses the configured app ids in production', () => {
  setEnvironment(PRODUCTION_ENVIRONMENT);

  expect(createAppConfig().plugins).toContainEqual([
    'react-native-google-mobile-ads',
    expect.objectContaining({ iosAppId: 'ca-app-pub-1~1', androidAppId: 'ca-app-pub-1~2' }),
  ]);
});

it.each([
  ['EXPO_PUBLIC_API_URL', undefined],
  ['EXPO_PUBLIC_API_URL', 'http://api.example.com'],
  ['ADMOB_IOS_APP_ID', undefined],
  ['ADMOB_ANDROID_APP_ID', 'ca-app-pub-3940256099942544~3347511713'],
  ['EXPO_PUBLIC_ADMOB_IOS_BANNER_ID', undefined],
  ['EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID', 'ca-app-pub-1~2'],
])('rejects %s=%s in production and names the variable', (name, value) => {
  setEnvironment({ ...PRODUCTION_ENVIRONMENT, [name]: value });

  expect(createAppConfig).toThrow(`${name}: Expected`);
});
