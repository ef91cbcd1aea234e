/** The format is described in docs/backup-format.md. */
import { instantSchema } from '@airport/domain/time';
import { z } from 'zod';

import { findConstraintViolation, type UserData, userDataSchema } from '../../database/backup-schema';
import type { PickedFile } from '../../platform/platform-services';
import { describeSchemaError, describeViolation, REJECTION_MESSAGES } from './backup-messages';

const BACKUP_FORMAT = 'stt-airport-backup';
const BACKUP_VERSION = 1;
const MAX_BACKUP_SIZE_BYTES = 10 * 1024 * 1024;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown().optional() });
const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  ...userDataSchema.shape,
});

export type BackupResult =
  | { isValid: true; exportedAt: string; data: UserData }
  | { isValid: false; /** Names the cause, in the user's words. */ message: string };

function createRejection(message: string): BackupResult {
  return { isValid: false, message };
}

/** Escapes every non-ASCII character, so that the file survives a program that assumes another 8-bit encoding. */
export function serializeBackup(data: UserData, exportedAt: string): string {
  const json = JSON.stringify(
    { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, ...data },
    null,
    2,
  );
  return json.replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

export function parseBackup(text: string): BackupResult {
  if (text.length > MAX_BACKUP_SIZE_BYTES) return createRejection(REJECTION_MESSAGES.tooLarge);
  if (text.trim() === '') return createRejection(REJECTION_MESSAGES.empty);
  // Read as UTF-8, UTF-16 text contains NUL, and text in another encoding contains the replacement character.
  if (!text.replaceAll('\0', '').includes(BACKUP_FORMAT)) return createRejection(REJECTION_MESSAGES.foreign);
  if (text.includes('\0') || text.includes('\ufffd')) return createRejection(REJECTION_MESSAGES.encoding);

  const json = parseJson(text);
  if (json === undefined) return createRejection(REJECTION_MESSAGES.malformed);
  const header = headerSchema.safeParse(json).data;
  if (!header) return createRejection(REJECTION_MESSAGES.foreign);
  if (Number(header.version) > BACKUP_VERSION) return createRejection(REJECTION_MESSAGES.newer);

  const backup = backupSchema.safeParse(json);
  if (!backup.success) return createRejection(describeSchemaError(backup.error));
  const { version: _version, exportedAt, ...data } = backup.data;
  const violation = findConstraintViolation(data);
  return violation ? createRejection(describeViolation(violation)) : { isValid: true, exportedAt, data };
}

/** Checks the size first, so that a video picked by mistake is never loaded into memory. */
export async function readBackup(file: PickedFile): Promise<BackupResult> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return createRejection(REJECTION_MESSAGES.tooLarge);
  return file.readText().then(parseBackup, () => createRejection(REJECTION_MESSAGES.unreadable));
}
