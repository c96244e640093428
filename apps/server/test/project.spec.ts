import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './support/process';

const read = (name) => readFileSync(join(ROOT, name), 'utf8');

/** This reads the scripts. They have never run on Windows. */
test.each(['.', 'apps/mobile', 'apps/server'])('every script in %s is one that cmd.exe can run too', (folder) => {
  const { scripts = {} } = JSON.parse(read(`${folder}/package.json`));
  const isProgram = (name) =>
    ['node', 'npm'].includes(name) ||
    [`node_modules/.bin/${name}`, `${folder}/${name}.cmd`].some((path) => existsSync(join(ROOT, path)));
  const commands = Object.values<string>(scripts).flatMap((script) => script.split(' && '));
  expect(commands.filter((line) => !isProgram(line.split(' ')[0]) || /[$'`;*]/.test(line))).toEqual([]);
});

test('the image is built and run on the Node that .nvmrc names', () => {
  const node = read('.nvmrc').trim();
  expect([...read('Dockerfile').matchAll(/^FROM node:(\d+)/gm)].map(([, major]) => major)).toEqual([node, node]);
});
