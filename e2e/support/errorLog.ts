import type { BrowserContext } from '@playwright/test';

/** Collects the console errors and uncaught exceptions of a test's pages. */
export class ErrorLog {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  watchContext(context: BrowserContext): void {
    context.on('weberror', (webError) => {
      this.messages.push(webError.error().stack || webError.error().message);
    });
    context.on('console', (message) => {
      if (message.type() !== 'error') return;
      this.messages.push(`${message.text()} (${message.location().url})`);
    });
  }

  allowMessage(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  /** Chromium logs an error for every response from 400 up, also for one that a test expects. */
  allowHttpStatus(status: number): void {
    this.allowMessage(new RegExp(`^Failed to load resource: .* status of ${status} `));
  }

  listUnexpectedMessages(): string[] {
    return this.messages.filter(
      (message) => !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}
