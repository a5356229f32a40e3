import { Mutex } from 'async-mutex';
import { DisposedError } from '../DisposedError';
import type { Logger } from '../serviceDependencies';
import { logUnexpectedFailure } from './backgroundErrors';
import { computeRetryDelayMs } from './backoff';

interface RetryLoopOptions {
  taskName: string;
  runTask: () => Promise<void>;
  logger: Logger;
}

/** Runs a task on request, one run at a time, and retries a failed run with backoff. */
export class RetryLoop {
  private readonly mutex = new Mutex();
  private queuedRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isDisposed = false;

  constructor(private readonly options: RetryLoopOptions) {}

  /** Settles with the first run that starts after this call. Waiting callers share that run. */
  run(): Promise<void> {
    this.queuedRun ??= this.mutex.runExclusive(() => {
      this.queuedRun = null;
      return this.runOnce();
    });
    return this.queuedRun;
  }

  requestRun(): void {
    logUnexpectedFailure(
      this.run(),
      this.options.taskName,
      this.options.logger,
    );
  }

  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.retryTimer);
  }

  private async runOnce(): Promise<void> {
    if (this.isDisposed) {
      throw new DisposedError('RetryLoop');
    }
    clearTimeout(this.retryTimer);
    try {
      await this.options.runTask();
      this.failureCount = 0;
    } catch (error) {
      this.failureCount += 1;
      if (!this.isDisposed) {
        this.retryTimer = setTimeout(
          () => this.requestRun(),
          computeRetryDelayMs(this.failureCount),
        );
      }
      throw error;
    }
  }
}
