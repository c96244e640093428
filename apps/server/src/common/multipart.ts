import { invalidField, LIMITS, Refusal, refuse } from '@ovens/domain';
import type { FastifyRequest } from 'fastify';
import { megabytes } from './refusal.filter';

export interface Form {
  fields: Record<string, unknown>;
  file: { name: string; bytes: Buffer };
}

/** Reads a multipart request with one `file`, whatever the order of its fields. */
export async function readForm(request: FastifyRequest): Promise<Form> {
  const fields = new Map<string, unknown>();
  let file: Form['file'] | undefined;
  try {
    for await (const part of request.isMultipart() ? request.parts() : []) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
        continue;
      }
      const name = (part.filename || 'file').slice(0, LIMITS.line);
      const bytes = await part.toBuffer();
      if (part.file.truncated) throw refuse('file_too_large', { name, max: megabytes(LIMITS.fileBytes) }, 413);
      if (part.fieldname === 'file') file = { name, bytes };
    }
  } catch (error) {
    throw error instanceof Refusal ? error : refuse('malformed');
  }
  if (!file) throw invalidField('file', 'required');
  return { fields: Object.fromEntries(fields), file };
}
