/** Checks the output of `expo export --source-maps`. Usage: check-bundles.ts <output directory> */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

interface ExportMetadata {
  fileMetadata: Partial<Record<string, { bundle: string }>>;
}

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_500_000;

/** Source paths are relative to the repository root, which is Metro's server root. */
function isDevelopmentFile(sourcePath: string): boolean {
  return !sourcePath.includes('node_modules/') && /(^|\/)(dev|e2e|test)\/|\.test\.tsx?$/.test(sourcePath);
}

function checkBundle(outputDirectory: string, platform: string): string[] {
  const metadata = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  ) as ExportMetadata;
  const bundleName = metadata.fileMetadata[platform]?.bundle;
  if (!bundleName?.endsWith('.hbc')) return [`Export has no Hermes bytecode (platform=${platform})`];

  const bundlePath = path.join(outputDirectory, bundleName);
  const byteCount = statSync(bundlePath).size;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`);

  const errors = sources
    .filter(isDevelopmentFile)
    .map((sourcePath) => `Bundle contains a development file (platform=${platform}, path=${sourcePath})`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    errors.push(
      `Bytecode exceeds ${MAX_BYTECODE_BYTES} bytes (platform=${platform}, byteCount=${byteCount})`,
    );
  }
  return errors;
}

const outputDirectory = process.argv[2];
if (!outputDirectory) throw new Error('Missing argument: the output directory of expo export');

for (const error of PLATFORMS.flatMap((platform) => checkBundle(outputDirectory, platform))) {
  console.error(error);
  process.exitCode = 1;
}
