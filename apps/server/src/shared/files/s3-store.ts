import { hash } from 'node:crypto';
import { NotFound, S3 } from '@aws-sdk/client-s3';
import { refuse } from '@ovens/domain';
import type { S3Config } from '../../config/config';
import { FileStore } from './file-store';

const PROBE = 'health-check';

function unreachable(cause: unknown): never {
  throw Object.assign(refuse('unavailable', { part: 'file store' }, 503), { cause });
}

export class S3Store extends FileStore {
  private readonly s3: S3;
  private readonly bucket: string;
  private readonly deadlineMs: number;
  private tookLastUpload = false;

  constructor({ bucket, endpoint, region, deadlineMs, ...credentials }: S3Config) {
    super();
    this.bucket = bucket;
    this.deadlineMs = deadlineMs;
    this.s3 = new S3({
      endpoint,
      region,
      credentials,
      forcePathStyle: Boolean(endpoint),
      maxAttempts: 2,
      // Many stores refuse the checksum headers that the SDK sends by default. All of them check Content-MD5.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED'
    });
  }

  async put(key: string, bytes: Buffer): Promise<void> {
    const upload = { Bucket: this.bucket, Key: key, Body: bytes, ContentMD5: hash('md5', bytes, 'base64') };
    await this.s3.putObject(upload, this.deadline()).catch((error: unknown) => {
      this.tookLastUpload = false;
      unreachable(error);
    });
    this.tookLastUpload = true;
  }

  async get(key: string): Promise<Buffer> {
    const { Body } = await this.s3.getObject({ Bucket: this.bucket, Key: key }, this.deadline()).catch(unreachable);
    return Buffer.from((await Body?.transformToByteArray().catch(unreachable)) ?? []);
  }

  has(key: string): Promise<boolean> {
    return this.s3.headObject({ Bucket: this.bucket, Key: key }, this.deadline()).then(
      () => true,
      (error: unknown) => (error instanceof NotFound ? false : unreachable(error))
    );
  }

  async remove(key: string): Promise<void> {
    await this.s3.deleteObject({ Bucket: this.bucket, Key: key }, this.deadline()).catch(unreachable);
  }

  /** A bucket that can be seen may still refuse uploads, so until one has gone through, this tries one. */
  async check(): Promise<void> {
    // This comes first, because some stores would answer an upload to a mistyped bucket by making that bucket.
    await this.s3.headBucket({ Bucket: this.bucket }, this.deadline()).catch(unreachable);
    if (this.tookLastUpload) return;
    await this.put(PROBE, Buffer.from(PROBE));
    await this.remove(PROBE);
  }

  onApplicationShutdown(): void {
    this.s3.destroy();
  }

  /** The SDK's own timeouts miss the wait for a free socket, and a reply that stops after its headers. */
  private deadline() {
    return { abortSignal: AbortSignal.timeout(this.deadlineMs) };
  }
}
