import { S3 } from '@aws-sdk/client-s3';
import { refuse } from '@ovens/domain';
import type { S3Config } from '../../config/config';
import { FileStore } from './file-store';

function unreachable(cause: unknown): never {
  throw Object.assign(refuse('unavailable', { part: 'file store' }, 503), { cause });
}

export class S3Store extends FileStore {
  private readonly s3: S3;
  private readonly bucket: string;

  constructor({ bucket, endpoint, region, ...credentials }: S3Config) {
    super();
    this.bucket = bucket;
    this.s3 = new S3({
      endpoint,
      region,
      credentials,
      forcePathStyle: Boolean(endpoint),
      maxAttempts: 2,
      requestHandler: { connectionTimeout: 3_000, socketTimeout: 10_000 }
    });
  }

  async put(key: string, bytes: Buffer): Promise<void> {
    await this.s3.putObject({ Bucket: this.bucket, Key: key, Body: bytes }).catch(unreachable);
  }

  async get(key: string): Promise<Buffer> {
    const { Body } = await this.s3.getObject({ Bucket: this.bucket, Key: key }).catch(unreachable);
    return Buffer.from((await Body?.transformToByteArray().catch(unreachable)) ?? []);
  }

  async remove(key: string): Promise<void> {
    await this.s3.deleteObject({ Bucket: this.bucket, Key: key }).catch(unreachable);
  }

  async check(): Promise<void> {
    await this.s3.headBucket({ Bucket: this.bucket }).catch(unreachable);
  }

  onApplicationShutdown(): void {
    this.s3.destroy();
  }
}
