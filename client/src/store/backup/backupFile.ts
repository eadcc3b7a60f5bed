import { z } from 'zod';

import { listIntegrityViolations } from '../../domain/dataIntegrity';
import { FORMAT_VERSION, imageFileNameSchema, ownerDataSchema } from '../../domain/schemas';
import type { PickedFile } from '../../services/documents';
import { NewerFormatError } from '../persistence/errors';
import { migrateToCurrentFormat } from '../persistence/migrations';
import { parseJson } from '../persistence/parseJson';

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const FORMAT_NAME = 'mewtrition-backup';
/** `format` is the first property, so a truncated file still has it within this many characters. */
const HEADER_LENGTH = 100;

const signatureSchema = z.object({ format: z.literal(FORMAT_NAME) });
const envelopeSchema = z.looseObject({ version: z.int(), data: z.looseObject({}).catch({}) });
const backupSchema = z.object({
  createdDate: z.iso.date(),
  data: ownerDataSchema,
  /** JPEG files by name. An image whose file was missing has no entry. */
  images: z.record(imageFileNameSchema, z.base64()),
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupProblem = 'tooLarge' | 'unreadable' | 'notBackup' | 'truncated' | 'newerFormat' | 'invalid';

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, cause?: unknown) {
    super(`The backup file was refused: problem=${problem}`, { cause });
    this.problem = problem;
  }
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...backup });
}

async function validateBackup(json: unknown): Promise<Backup> {
  const envelope = envelopeSchema.parse(json);
  const data = await migrateToCurrentFormat(envelope.data, envelope.version);
  const backup = backupSchema.parse({ ...envelope, data });
  const violations = listIntegrityViolations(backup.data);
  if (violations.length > 0) throw new Error(`The backup violates integrity rules=${violations.join(',')}`);
  return backup;
}

/** Migrates and validates the whole file. Rejects with a `BackupError`. */
export async function parseBackup(fileText: string): Promise<Backup> {
  // This also removes the byte order mark that some text editors add.
  const text = fileText.trimStart();
  const json = parseJson(text);
  const startsLikeBackup = text === '' || text.slice(0, HEADER_LENGTH).includes(`"${FORMAT_NAME}"`);
  if (json === null && startsLikeBackup) throw new BackupError('truncated');
  if (!signatureSchema.safeParse(json).success) throw new BackupError('notBackup');
  return validateBackup(json).catch((error: unknown) => {
    throw new BackupError(error instanceof NewerFormatError ? 'newerFormat' : 'invalid', error);
  });
}

/** Refuses a file over the size limit without reading it. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  try {
    if (file.sizeInBytes > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
    return await parseBackup(await file.readText());
  } finally {
    file.dispose();
  }
}

/** An error that is not a `BackupError` comes from opening or decoding the file. */
export function getBackupProblem(error: unknown): BackupProblem {
  return error instanceof BackupError ? error.problem : 'unreadable';
}
