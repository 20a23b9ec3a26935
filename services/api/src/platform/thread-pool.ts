import { once } from 'node:events';
import { type ResourceLimits, Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { workerScript } from '../paths';

const THREADS = 2;
/** Starting a thread can cost more than its task, so one that has finished waits this long for another. */
const IDLE_MS = 30_000;
const OVER_A_LIMIT = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

/** Works on members' files in threads of `<name>.worker.ts`, which answers each message with one of its own. */
export class ThreadPool<Task, Reply> {
  private readonly inTurn = pLimit(THREADS);
  private readonly idle = new Map<Worker, NodeJS.Timeout>();

  constructor(
    private readonly name: string,
    private readonly resourceLimits: ResourceLimits,
  ) {}

  /** Gives nothing when the task took too much time or memory, which ends its thread. */
  run(task: Task, seconds: number): Promise<Reply | undefined> {
    return this.inTurn(async () => {
      const worker = this.take();
      try {
        worker.ref();
        worker.postMessage(task);
        const [reply] = (await once(worker, 'message', { signal: AbortSignal.timeout(seconds * 1000) })) as [
          Reply,
        ];
        worker.unref();
        this.idle.set(worker, setTimeout(() => this.dismiss(worker), IDLE_MS).unref());
        return reply;
      } catch (error) {
        await worker.terminate();
        if (OVER_A_LIMIT.includes((error as NodeJS.ErrnoException).code ?? '')) return undefined;
        throw error;
      }
    });
  }

  private take(): Worker {
    for (const [worker, dismissal] of this.idle) {
      clearTimeout(dismissal);
      this.idle.delete(worker);
      return worker;
    }
    const worker = new Worker(workerScript(this.name), { resourceLimits: this.resourceLimits });
    return worker.on('error', () => this.dismiss(worker));
  }

  private dismiss(worker: Worker): void {
    this.idle.delete(worker);
    void worker.terminate();
  }
}
