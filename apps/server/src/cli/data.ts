import { resolve } from 'node:path';
import { takeBackup } from '../backup/backup';
import type { CopiedFiles } from '../backup/files';
import { move } from '../backup/move';
import { restore } from '../backup/restore';
import { assertExists, withStorage } from '../backup/storage';
import { StartError, type Config } from '../config/config';

const ACCOUNTS = {
  present: 'Accounts, roles, passwords and sessions were not restored: they stay as they were a moment ago.',
  backup:
    'Accounts, roles and passwords are those of the backup. Everyone must sign in again, and unused codes are void.\n' +
    'Deactivate again anyone who has left since, and redo later changes of role and password.'
};

/** A full disk or a service that is away is the operator's to put right, so it is told without a stack. */
const failure = (outcome: string) => (error: Error) => {
  const reasons = [error, error.cause as Error | undefined].flatMap((each) => each?.message || []);
  throw new StartError(`${reasons.join(': ')}\n${outcome}`);
};

const countOf = ({ files }: CopiedFiles) => `${Object.keys(files).length} files`;

/** The rest is worth having, so the command finishes. It fails all the same, so that someone looks. */
function reportMissing({ missing }: CopiedFiles): void {
  if (!missing.length) return;
  const some = missing.slice(0, 10).join(', ');
  throw new StartError(`But ${missing.length} files that records name were missing from the file store: ${some}`);
}

export async function backupCommand(config: Config, parent = config.backupDir): Promise<void> {
  assertExists(config);
  const backup = await withStorage(config, (source) => takeBackup(source, resolve(parent))).catch(
    failure('No backup was made.')
  );
  console.log(`Backed up the database and ${countOf(backup)} to ${backup.folder}`);
  reportMissing(backup);
}

export async function restoreCommand(config: Config, folder: string): Promise<void> {
  const { manifest, replaced, accounts } = await restore(resolve(folder), config).catch(
    failure('Nothing was restored.')
  );
  console.log(`Restored the database and ${countOf(manifest)} as of ${manifest.takenAt}`);
  if (replaced?.as === 'backup') console.log(`The data that was here is backed up in ${replaced.folder}`);
  if (replaced?.as === 'file') console.log(`The database that was here, damaged or newer, is in ${replaced.folder}`);
  console.log(ACCOUNTS[accounts]);
  console.log('Start the server. Each phone will offer to send again what it sent after the backup.');
  reportMissing(manifest);
}

export async function moveCommand(config: Config): Promise<void> {
  const copied = await move(config).catch(failure('Nothing was moved.'));
  console.log(`Copied and checked the database and ${countOf(copied)}.`);
  console.log(`Start the servers with these settings. Never again start one on the SQLite file in ${config.dataDir}`);
  reportMissing(copied);
}
