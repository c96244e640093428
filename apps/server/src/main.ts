import { fileURLToPath } from 'node:url';
import { Config, StartError, type Env } from './config/config';

interface Subcommand {
  summary: string;
  /** Its one argument, if it has one. In square brackets, it may be left out. */
  takes?: string;
  run(env: Env, argument?: string): Promise<void>;
}

/** Each loads only the code that it needs. */
const SUBCOMMANDS: Record<string, Subcommand> = {
  serve: {
    summary: 'Migrate the data, then serve the API and the app (the default)',
    async run(env) {
      const config = new Config(env);
      const [{ createApp }, { serve }] = await Promise.all([import('./app'), import('./cli/serve')]);
      await serve(await createApp(config), config);
    }
  },
  demo: {
    summary: 'Serve a made-up factory from a folder of its own',
    run: async (env) => (await import('./cli/demo')).demo(env)
  },
  backup: {
    takes: '[folder]',
    summary: 'Put a new backup in this folder, or in BACKUP_DIR. The server may be running',
    run: async (env, folder) => (await import('./cli/data')).backupCommand(new Config(env), folder)
  },
  restore: {
    takes: '<backup>',
    summary: 'Check a backup, keep the present data, and put the backup in its place',
    run: async (env, backup = '') => (await import('./cli/data')).restoreCommand(new Config(env), backup)
  },
  'restore-files': {
    takes: '<backup>',
    summary: 'Put back, from a backup, photos that the server has lost. The server may be running',
    run: async (env, backup = '') => (await import('./cli/data')).restoreFilesCommand(new Config(env), backup)
  },
  'accept-loss': {
    takes: '<backup>',
    summary: 'Record that the photos which this backup names as missing are gone for good',
    run: async (env, backup = '') => (await import('./cli/data')).acceptLossCommand(new Config(env), backup)
  },
  move: {
    summary: 'Copy the SQLite factory in DATA_DIR to DATABASE_URL and S3_*',
    run: async (env) => (await import('./cli/data')).moveCommand(new Config(env))
  },
  'reset-password': {
    takes: '<email>',
    summary: 'Print a one-time code with which this person sets a new password',
    run: async (env, email = '') => (await import('./cli/reset-password')).resetPassword(env, email)
  }
};

const usage = () =>
  Object.entries(SUBCOMMANDS).reduce(
    (text, [name, { takes = '', summary }]) => `${text}\n  ${`${name} ${takes}`.padEnd(26)}${summary}`,
    'Commands:'
  );

/** No command has options, and one such as --dry-run must not be passed over. */
const fits = ({ takes }: Subcommand, args: string[]) =>
  args.length <= (takes ? 1 : 0) &&
  args.length >= (takes?.startsWith('<') ? 1 : 0) &&
  args.every((argument) => /^[^-]/.test(argument));

async function main([name = 'serve', ...args]: string[]): Promise<void> {
  if (name === 'help' || name === '--help') return console.log(usage());
  const subcommand = Object.hasOwn(SUBCOMMANDS, name) ? SUBCOMMANDS[name] : undefined;
  if (!subcommand) throw new StartError(`There is no command “${name}”.\n${usage()}`);
  if (!fits(subcommand, args)) throw new StartError(`“${name}” takes ${subcommand.takes ?? 'nothing'}.\n${usage()}`);
  const WEB_DIR = process.env.WEB_DIR || fileURLToPath(new URL('../web', import.meta.url));
  await subcommand.run({ ...process.env, WEB_DIR }, args[0]);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
