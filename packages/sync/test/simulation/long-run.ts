// Run by scripts/simulate.mjs, outside Jest, whose sandbox makes each seed take about twice as long.
import { runSeeds } from './seeds';

const [first, last = first] = process.argv[2].split('-').map(Number);
// Every refusal is an Error, and recording its stack is slow. A seed that is run alone keeps its stacks.
if (first !== last) Error.stackTraceLimit = 0;
const started = Date.now();
const { broken, total, story } = await runSeeds(first, last);
if (first === last) console.log(story());
console.table(total);
for (const line of broken) console.log(line);
console.log(`Seeds ${first} to ${last}: ${broken.length} failed, in ${Math.round((Date.now() - started) / 1000)} s`);
process.exitCode = broken.length ? 1 : 0;
