import type { Logger } from '../../src/services/serviceDependencies';

export class RecordingLogger implements Logger {
  readonly warnings: { message: string; details: Record<string, unknown> }[] =
    [];

  warn(message: string, details: Record<string, unknown>): void {
    this.warnings.push({ message, details });
  }
}
