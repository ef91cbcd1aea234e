/** Copies the files that sql.js and maplibre-gl fetch at run time to the directory that Metro serves. */
import { cpSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, 'public', 'vendor');

for (const modulePath of ['sql.js/dist/sql-wasm-browser.wasm', 'maplibre-gl/dist/maplibre-gl-worker.mjs']) {
  cpSync(require.resolve(modulePath), path.join(OUTPUT_DIRECTORY, path.basename(modulePath)));
}
