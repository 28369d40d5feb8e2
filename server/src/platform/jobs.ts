import type { Log } from './log';

/** Periodic work. Every server runs every job, so a job must be safe to run twice at once. */
export class Jobs {
  private readonly jobs = new Map<string, () => Promise<void>>();
  private readonly running = new Map<string, Promise<void>>();
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(private readonly log: Log) {}

  every(intervalMs: number, name: string, job: () => Promise<void>): void {
    this.jobs.set(name, job);
    const tick = () => {
      if (this.running.has(name)) return;
      this.run(name).catch((err: unknown) => this.log.error({ err, job: name }, 'a job failed'));
    };
    this.timers.push(setInterval(tick, intervalMs).unref());
  }

  async run(name: string): Promise<void> {
    const job = this.jobs.get(name);
    if (!job) throw new Error(`No job is named ${name}.`);
    const run = job().finally(() => this.running.delete(name));
    this.running.set(name, run);
    await run;
  }

  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    await Promise.allSettled(this.running.values());
  }
}
