import childProcess from 'node:child_process';
import { Darkroom } from './darkroom';

test('a process that could not be started makes one picture wait, and not the next', async () => {
  const { fork } = childProcess;
  jest
    .spyOn(childProcess, 'fork')
    .mockImplementationOnce((file, options) => fork(file, { ...options, execPath: `${process.execPath}-missing` }));
  const darkroom = new Darkroom(0, 1_000);
  const shrink = () => darkroom.run('shrink', Buffer.from('words'), 100);
  await expect(shrink()).rejects.toMatchObject({ status: 503 });
  expect(await shrink()).toEqual({ fault: 'not_an_image' });
  await darkroom.stop();
});
