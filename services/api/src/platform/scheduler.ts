import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { Log } from './log';

interface Task {
  name: string;
  everyMs: number;
  work: () => Promise<unknown>;
}

/**
 * Repeats background work while the server is serving. Every node runs every task, so a task claims what is
 * due in the transaction that handles it; that is also what makes it happen once across restarts.
 */
@Injectable()
export class Scheduler implements BeforeApplicationShutdown {
  private readonly tasks: Task[] = [];
  private readonly timers: NodeJS.Timeout[] = [];
  private readonly running = new Map<Task, Promise<unknown>>();

  constructor(private readonly log: Log) {}

  every(seconds: number, name: string, work: () => Promise<unknown>): void {
    this.tasks.push({ name, everyMs: seconds * 1000, work });
  }

  start(): void {
    for (const task of this.tasks) {
      this.launch(task);
      this.timers.push(setInterval(() => this.launch(task), task.everyMs));
    }
  }

  /** Runs every task once, to its end. Tests call it after moving the clock. */
  async runAll(): Promise<void> {
    for (const task of this.tasks) await task.work();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.timers.forEach(clearInterval);
    await Promise.all(this.running.values());
  }

  private launch(task: Task): void {
    if (this.running.has(task)) return;
    const run = task
      .work()
      .catch((error: unknown) => this.log.failure(task.name, error))
      .finally(() => this.running.delete(task));
    this.running.set(task, run);
  }
}
