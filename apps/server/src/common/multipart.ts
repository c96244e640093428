import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { invalidField, LIMITS, Refusal, refuse } from '@ovens/domain';
import { Mutex } from 'async-mutex';
import type { FastifyRequest } from 'fastify';
import type { ReceivedFile } from '../shared/files/images';
import { HEAVY_WORK } from '../shared/limits/heavy-work';
import { megabytes } from './refusal.filter';

export interface Form<File = ReceivedFile> {
  fields: Record<string, unknown>;
  file: File;
}

/** The file loses its name at once, so not even a crash leaves it behind. */
async function withScratchFile<T>(work: (scratch: FileHandle) => Promise<T>): Promise<T> {
  const path = join(tmpdir(), `oven-upload-${randomUUID()}`);
  const scratch = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    return await work(scratch);
  } finally {
    await scratch.close();
  }
}

const MOST_UNFLUSHED_BYTES = 2 ** 20;
const spooling = new Mutex();

/**
 * All uploads together write one chunk at a time, so that they take one thread and a small part of each turn of the event
 * loop. They are flushed as they go: otherwise the system writes hundreds of megabytes at once, and commits wait for it.
 */
const append = (scratch: FileHandle, size: number, chunk: Buffer) =>
  spooling.runExclusive(async () => {
    await scratch.appendFile(chunk);
    if ((size % MOST_UNFLUSHED_BYTES) + chunk.length >= MOST_UNFLUSHED_BYTES) await scratch.datasync();
  });

async function readBack(scratch: FileHandle, size: number): Promise<Buffer> {
  const { buffer, bytesRead } = await scratch.read(Buffer.allocUnsafe(size), 0, size, 0);
  if (bytesRead !== size) throw new Error('An upload could not be read back whole');
  return buffer;
}

/** A full disk is not the sender's fault. Calling their form malformed would make the phone give up on the photo. */
const isDiskError = (error: unknown) =>
  error instanceof Object && 'syscall' in error && (error.syscall === 'write' || error.syscall === 'fdatasync');

async function receive(request: FastifyRequest, scratch: FileHandle): Promise<Form> {
  const fields = new Map<string, unknown>();
  let file: ReceivedFile | undefined;
  // The parser would wait for ever for a sender who hung up while the request was waiting its turn.
  if (request.isMultipart() && request.raw.destroyed) throw refuse('malformed');
  try {
    for await (const part of request.isMultipart() ? request.parts() : []) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
        continue;
      }
      const name = (part.filename || 'file').slice(0, LIMITS.line);
      let size = 0;
      for await (const chunk of part.file) {
        await append(scratch, size, chunk);
        size += chunk.length;
      }
      if (part.file.truncated) throw refuse('file_too_large', { name, max: megabytes(LIMITS.fileBytes) }, 413);
      if (part.fieldname === 'file') file = { name, read: () => readBack(scratch, size) };
    }
  } catch (error) {
    throw error instanceof Refusal || isDiskError(error) ? error : refuse('malformed');
  }
  if (!file) throw invalidField('file', 'required');
  return { fields: Object.fromEntries(fields), file };
}

/**
 * Takes in a multipart request with one `file`, whatever the order of its fields. The file waits on disk until `work`
 * reads it, so uploads that are slow, stalled or queued cost no memory.
 */
export const withForm = <T>(request: FastifyRequest, work: (form: Form) => Promise<T>): Promise<T> =>
  HEAVY_WORK.uploads.take(request.signedIn.profile.id, () =>
    withScratchFile(async (scratch) => work(await receive(request, scratch)))
  );

/** The same, with the file in memory. */
export const readForm = (request: FastifyRequest): Promise<Form<{ name: string; bytes: Buffer }>> =>
  withForm(request, async ({ fields, file }) => ({ fields, file: { name: file.name, bytes: await file.read() } }));
