import { JOBS, type JobName } from './decoding';

process.on('message', async ([name, bytes, limit]: [JobName, Buffer, number]) => {
  const outcome = await JOBS[name](bytes, limit);
  // The server may have gone meanwhile, and this process then ends by itself.
  process.send?.(outcome, undefined, {}, () => undefined);
});

// A service manager signals every process of the server at once. This one ends when the server lets go of it, so that
// the picture in hand is finished.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
