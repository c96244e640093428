// Runs Jest with the arguments given, installing first if need be.
import { installIfNeeded } from './lib/install.mjs';
import { run } from './lib/run.mjs';

installIfNeeded();
run(process.execPath, ['node_modules/jest/bin/jest.js', ...process.argv.slice(2)]);
