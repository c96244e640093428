import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { busy } from './turns';

export interface Program {
  file(): URL;
  options: ForkOptions;
  /** How far below the server it runs, in steps of `nice`. */
  niceness: number;
  /** How long it is kept after its last job. */
  idleMs: number;
  onStart(child: ChildProcess): void;
}

/** Node would collect garbage and compile on four more threads, and the server would wait for a core behind them. */
const FEW_THREADS = ['--single-threaded-gc', '--v8-pool-size=1'];

/** A child process that lives only while it is needed, so the memory of its heaviest job goes back to the system. */
export class SideProcess {
  child: ChildProcess | undefined;
  private idle: NodeJS.Timeout | undefined;

  constructor(private readonly program: Program) {}

  /** The process, which is started if there is none, and is kept until `rest`. */
  wake(): ChildProcess {
    clearTimeout(this.idle);
    return (this.child ??= this.start());
  }

  rest(): void {
    clearTimeout(this.idle);
    this.idle = setTimeout(() => void this.stop(), this.program.idleMs).unref();
  }

  async stop(): Promise<void> {
    const { child } = this;
    clearTimeout(this.idle);
    this.child = undefined;
    child?.ref();
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  private start(): ChildProcess {
    const { file, options, niceness, onStart } = this.program;
    const execArgv = [...FEW_THREADS, ...(options.execArgv ?? [])];
    const child = fork(file(), { serialization: 'advanced', ...options, execArgv });
    child.on('exit', () => {
      if (this.child === child) this.child = undefined;
    });
    onStart(child);
    // The system had no process or file to spare. Such a child never exits, so it must not be kept for the next job.
    if (!child.pid) throw busy();
    setPriority(child.pid, Math.min(getPriority() + niceness, constants.priority.PRIORITY_LOW));
    return child;
  }
}
