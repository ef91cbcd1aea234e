import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Reads a data file by path, because the source packages do not export their tables. */
export function readPackageJson<Content>(packageFilePath: string): Content {
  return JSON.parse(readFileSync(path.join(__dirname, 'node_modules', packageFilePath), 'utf8')) as Content;
}

/** Serializes one row per line, so that a regenerated table has a readable diff. */
export function serializeRows(rows: unknown[]): string {
  return `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`;
}

/** Serializes an object of tables, each with one row per line. */
export function serializeTables(tables: Record<string, unknown[]>): string {
  const members = Object.entries(tables).map(([name, rows]) => `"${name}":${serializeRows(rows)}`);
  return `{${members.join(',\n')}}`;
}

/** Writes `json` to `outputPath`, which is relative to the repository root. */
export function writeJsonFile(outputPath: string, json: string): void {
  const absolutePath = path.join(REPOSITORY_DIRECTORY, outputPath);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, `${json}\n`);
  console.log(`Wrote ${outputPath} (${Math.round(Buffer.byteLength(json) / 1000)} kB)`);
}
