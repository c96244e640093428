import { resolve } from 'node:path';
import { takeBackup } from '../backup/backup';
import type { CopiedFiles } from '../backup/files';
import { acceptLosses, unaccepted } from '../backup/losses';
import { move } from '../backup/move';
import { putBackFiles } from '../backup/put-back';
import { restore } from '../backup/restore';
import { assertExists, withStorage } from '../backup/storage';
import { StartError, type Config } from '../config/config';
import { CommitInDoubt } from '../shared/database/engine';

const ACCOUNTS = {
  present: 'Accounts, roles, passwords and sessions were not restored: they stay as they were a moment ago.',
  backup:
    'Accounts, roles and passwords are those of the backup. Everyone must sign in again, and unused codes are void.\n' +
    'Deactivate again anyone who has left since, and redo later changes of role and password.'
};

const IN_DOUBT = {
  restore:
    'The link broke during the last step, so the data is either wholly restored or as it was. Run this again to be sure.\n' +
    'Any data that was here is in the backup that this run named …-before-restore. Check the accounts afterwards.',
  move:
    'The link broke during the last step, so the factory is either wholly moved or not at all. Run this again.\n' +
    'If it then says that the database is not empty, the move is done: start the servers with these settings.'
};

/** A full disk or a service that is away is the operator's to put right, so it is told without a stack. */
const failure =
  (outcome: string, inDoubt = outcome) =>
  (error: Error) => {
    const reasons = [error, error.cause as Error | undefined].flatMap((each) => each?.message || []);
    throw new StartError(`${reasons.join(': ')}\n${error instanceof CommitInDoubt ? inDoubt : outcome}`);
  };

const countOf = ({ files }: CopiedFiles) => `${Object.keys(files).length} files`;

const MOST_NAMED = 20;

/** Says nothing if there are no such files. */
function lostFiles(keys: string[], advice: string): string[] {
  if (!keys.length) return [];
  const named = keys.slice(0, MOST_NAMED).map((key) => `  ${key}`);
  if (keys.length > MOST_NAMED) named.push(`  and ${keys.length - MOST_NAMED} more`);
  return [`But ${keys.length} files that records name are missing from the file store:`, ...named, advice];
}

/** The rest is worth having, so the command finishes. It fails all the same, so that someone looks. */
async function reportMissing(config: Config, { missing }: CopiedFiles, backup = '<backup>', more: string[] = []) {
  const unknown = await unaccepted(config, missing);
  if (unknown.length < missing.length) console.log(`${missing.length - unknown.length} files were accepted as lost.`);
  const advice =
    'If another backup has them, run the command: restore-files <backup>\n' +
    `If they are gone for good, run the command: accept-loss ${backup}`;
  const lines = [...lostFiles(unknown, advice), ...more];
  if (lines.length) throw new StartError(lines.join('\n'));
}

export async function backupCommand(config: Config, parent = config.backupDir): Promise<void> {
  assertExists(config);
  const backup = await withStorage(config, (source) => takeBackup(source, resolve(parent))).catch(
    failure('No backup was made.')
  );
  console.log(`Backed up the database and ${countOf(backup)} to ${backup.folder}`);
  const advice = `This backup has them from the one before. To put them back, run the command: restore-files ${backup.folder}`;
  await reportMissing(config, backup, backup.folder, lostFiles(backup.rescued, advice));
}

export async function restoreCommand(config: Config, folder: string): Promise<void> {
  const { manifest, replaced, accounts } = await restore(resolve(folder), config).catch(
    failure('Nothing was restored.', IN_DOUBT.restore)
  );
  console.log(`Restored the database and ${countOf(manifest)} as of ${manifest.takenAt}`);
  if (replaced?.as === 'backup') console.log(`The data that was here is backed up in ${replaced.folder}`);
  if (replaced?.as === 'file') console.log(`The database that was here, damaged or newer, is in ${replaced.folder}`);
  console.log(ACCOUNTS[accounts]);
  console.log('Start the server. Each phone will offer to send again what it sent after the backup.');
  await reportMissing(config, manifest);
}

export async function restoreFilesCommand(config: Config, folder: string): Promise<void> {
  assertExists(config);
  const copied = await putBackFiles(resolve(folder), config).catch(failure('Not every file was put back.'));
  console.log(`Put back ${countOf(copied)}.`);
  await reportMissing(config, copied);
}

export async function acceptLossCommand(config: Config, folder: string): Promise<void> {
  assertExists(config);
  const keys = await acceptLosses(resolve(folder), config).catch(failure('Not every loss was accepted.'));
  console.log([`Accepted the loss of ${keys.length} files.`, ...keys.map((key) => `  ${key}`)].join('\n'));
}

export async function moveCommand(config: Config): Promise<void> {
  const copied = await move(config).catch(failure('Nothing was moved.', IN_DOUBT.move));
  console.log(`Copied and checked the database and ${countOf(copied)}.`);
  console.log(`Start the servers with these settings. Never again start one on the SQLite file in ${config.dataDir}`);
  await reportMissing(config, copied);
}
