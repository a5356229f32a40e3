import type { BrowserContext, ConsoleMessage } from '@playwright/test';

const NETWORK_FAILURE_PATTERN =
  /^(Failed to load resource: |WebSocket connection to .* failed)/;

/** Chromium logs these itself, so unlike a `console.error` call they have no arguments. */
function isNetworkFailure(message: ConsoleMessage): boolean {
  return (
    message.args().length === 0 && NETWORK_FAILURE_PATTERN.test(message.text())
  );
}

/** Collects console errors and uncaught exceptions. */
export class ErrorMonitor {
  readonly errors: string[] = [];
  private areNetworkFailuresAllowed = false;

  watchContext(context: BrowserContext): void {
    context.on('weberror', webError =>
      this.errors.push(String(webError.error().stack)),
    );
    context.on('console', message => {
      const isAllowed =
        this.areNetworkFailuresAllowed && isNetworkFailure(message);
      if (message.type() === 'error' && !isAllowed) {
        this.errors.push(message.text());
      }
    });
  }

  /** For a test that goes offline or causes an error response. */
  allowNetworkFailures(): void {
    this.areNetworkFailuresAllowed = true;
  }
}
