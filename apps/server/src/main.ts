import { fileURLToPath } from 'node:url';
import { Config, StartError, type Env } from './config/config';

interface Subcommand {
  summary: string;
  run(env: Env, args: string[]): Promise<void>;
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
  }
};

const usage = () =>
  ['Commands:', ...Object.entries(SUBCOMMANDS).map(([name, { summary }]) => `  ${name.padEnd(16)}${summary}`)].join(
    '\n'
  );

async function main([name = 'serve', ...args]: string[]): Promise<void> {
  if (name === 'help' || name === '--help') return console.log(usage());
  const subcommand = Object.hasOwn(SUBCOMMANDS, name) ? SUBCOMMANDS[name] : undefined;
  if (!subcommand) throw new StartError(`There is no command “${name}”.\n${usage()}`);
  await subcommand.run({ WEB_DIR: fileURLToPath(new URL('../web', import.meta.url)), ...process.env }, args);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
