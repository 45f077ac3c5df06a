import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { expect } from '@playwright/test';

import type { HttpMethod } from '@/lib/api/operations';

import { getDatabaseUrl, SERVER_BINARY, START_TIME, TIME_ZONE } from './environment';

interface ServerOptions {
  port: number;
  /** The flags of server/dev, other than `--clock`. */
  flags: string[];
  databaseUrl?: string;
  startTime?: string;
  /** The TZ of the process. */
  timeZone?: string;
}

/** An email, text message or push notification that a fake gateway received. */
export interface SentMessage {
  channel: 'email' | 'sms' | 'push';
  subject: string;
  text: string;
  links: string[];
  /** The sign-in code in `text`. */
  code?: string;
}

/** A process of server/dev. */
export class DevServer {
  private constructor(
    private readonly child: ChildProcessWithoutNullStreams,
    readonly port: number,
    readonly databaseUrl: string,
  ) {}

  /** Resolves when the server answers requests. */
  static async start({
    port,
    flags,
    databaseUrl = getDatabaseUrl(port),
    startTime = START_TIME,
    timeZone = TIME_ZONE,
  }: ServerOptions): Promise<DevServer> {
    const child = spawn(SERVER_BINARY, [...flags, '--clock', startTime], {
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        HTTP_ADDRESS: `localhost:${port}`,
        PUBLIC_URL: `http://localhost:${port}`,
        TZ: timeZone,
      },
    });
    forwardWarnings(child);
    await waitUntilOpened(child);
    const server = new DevServer(child, port, databaseUrl);
    await expect(() => server.sendRequest('get', '/readyz')).toPass({ intervals: [20] });
    return server;
  }

  get url(): string {
    return `http://localhost:${this.port}`;
  }

  /** Skips the graceful shutdown, which would wait for the browser's idle connections. */
  async stop(): Promise<void> {
    if (this.child.kill('SIGKILL')) await once(this.child, 'exit');
  }

  /** Throws an error with the status and body unless the response is a success. */
  async sendRequest<Body>(
    method: HttpMethod,
    path: string,
    body?: unknown,
    token?: string,
  ): Promise<Body> {
    const response = await fetch(this.url + path, {
      method: method.toUpperCase(),
      headers: {
        Accept: 'application/json',
        // The next test's server has the same port, so a pooled connection would be stale.
        Connection: 'close',
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Body);
  }

  async syncFeed(): Promise<void> {
    await this.sendRequest('post', '/dev/sync');
  }

  /** Resolves when the jobs that became due have run. The browser has a clock of its own. */
  async advanceClock(instant: string): Promise<void> {
    await this.sendRequest('put', '/dev/clock', { now: instant });
  }

  /** Waits for the due jobs, then returns the messages to an email or phone, newest first. */
  async listMessages(recipient: string, channel: SentMessage['channel']): Promise<SentMessage[]> {
    const path = `/dev/outbox.json?${new URLSearchParams({ to: recipient, channel })}`;
    return (await this.sendRequest<{ items: SentMessage[] }>('get', path)).items;
  }

  async getLatestEmail(recipient: string): Promise<SentMessage> {
    const [email] = await this.listMessages(recipient, 'email');
    if (!email) throw new Error(`The outbox has no email to ${recipient}.`);
    return email;
  }

  /** Returns the first link in the latest email to `recipient`. */
  async getEmailedLink(recipient: string): Promise<string> {
    const { subject, links } = await this.getLatestEmail(recipient);
    if (!links[0]) throw new Error(`The email "${subject}" to ${recipient} has no link.`);
    return links[0];
  }
}

function forwardWarnings(child: ChildProcessWithoutNullStreams): void {
  createInterface(child.stderr).on('line', (line) => {
    if (!line.includes(' INFO ')) process.stderr.write(`${line}\n`);
  });
}

/** A response on the port would not do: it can come from another process that holds the port. */
function waitUntilOpened(child: ChildProcessWithoutNullStreams): Promise<void> {
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.startsWith('Keyhour dev server:')) resolve();
    });
    child.on('error', reject);
    child.on('close', (code) => reject(new Error(`The dev server exited with code ${code}.`)));
  });
}
