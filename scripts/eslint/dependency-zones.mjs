/** Zones for `import-x/no-restricted-paths`: a file in `target` must not import a file in `from`. */
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

export const WORKSPACE_ZONES = [
  { target: './app', from: './server', message: 'The app and the server share code through domain/.' },
  { target: './server', from: './app', message: 'The app and the server share code through domain/.' },
  {
    target: './domain',
    from: ['./app', './server', './dev'],
    message: 'The domain imports no other workspace.',
  },
];

export function createProductionZones(rootDirectory) {
  const featuresDirectory = path.join(rootDirectory, 'app/src/features');
  const featureNames = existsSync(featuresDirectory) ? readdirSync(featuresDirectory) : [];
  return [
    {
      target: '.',
      from: ['./dev', './e2e', './scripts', './app/test', './domain/test', './server/test'],
      message: 'Production code imports no development or test file.',
    },
    {
      target: ['./app/index.ts', './app/src/*.*', './app/src/!(features|navigation)/**'],
      from: './app/src/features',
      message: 'Only navigation/ imports a feature.',
    },
    {
      target: ['./app/src/*.*', './app/src/!(platform)/**', './app/src/platform/*.*'],
      from: './app/src/platform/device',
      message: 'Only app/index.ts imports the device implementations; other code receives them from <App>.',
    },
    ...featureNames.map((featureName) => ({
      target: `./app/src/features/${featureName}`,
      from: './app/src/features',
      except: [`./${featureName}`],
      message:
        'A feature imports no other feature. Navigate to it, or move the shared code out of features/.',
    })),
  ];
}
