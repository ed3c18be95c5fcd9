import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { create } from 'axios';

import { pythonPath, serverDirectory } from '../../scripts/python';
import { TestAuthor } from './testAuthor';

/** A plain-HTTP LAN name. Browsers under test resolve it to loopback, and treat it as an insecure origin. */
export const LAN_HOST = 'quiz.school.lan';
const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 25;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntil<Value>(
  getValue: () => Value | undefined | Promise<Value | undefined>,
): Promise<Value> {
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${getValue} returned nothing within ${TIMEOUT_MS} ms`);
}

/** The real server, through its development entry point, on a free port with an empty database. */
export class DevServer {
  origin = '';
  apiUrl = '';
  private readonly dataDirectory = mkdtempSync(path.join(tmpdir(), 'quizfern-'));
  private readonly codesByEmail = new Map<string, string>();
  private readonly http = create({ adapter: 'http', proxy: false, headers: { Connection: 'close' } });
  private process?: ChildProcess;
  private emailCount = 0;
  private errorOutput = '';

  async start(env: Record<string, string> = {}): Promise<void> {
    const port = await findFreePort();
    this.origin = `http://${LAN_HOST}:${port}`;
    this.apiUrl = this.http.defaults.baseURL = `http://127.0.0.1:${port}/api`;
    this.process = spawn(
      pythonPath,
      ['-m', 'dev', '--host', '127.0.0.1', '--port', String(port), '--data-directory', this.dataDirectory],
      {
        cwd: serverDirectory,
        env: { ...process.env, PUBLIC_URL: this.origin, AI_BASE_URL: '', ...env },
      },
    );
    this.process.stdout?.on('data', (output) => {
      for (const [, email, code] of String(output).matchAll(/Email to (\S+): (\d{6})/g))
        this.codesByEmail.set(email, code);
    });
    this.process.stderr?.on('data', (output) => (this.errorOutput += output));
    await waitUntil(() => {
      if (this.process?.exitCode) throw new Error(`The server exited:\n${this.errorOutput}`);
      return this.http.get('/health').catch(() => undefined);
    });
  }

  async stop(): Promise<void> {
    if (this.process?.kill('SIGKILL')) await once(this.process, 'exit');
    rmSync(this.dataDirectory, { recursive: true });
    if (this.errorOutput.includes('Traceback'))
      throw new Error(`The server raised an exception:\n${this.errorOutput}`);
  }

  generateEmail(): string {
    return `teacher${++this.emailCount}@example.com`;
  }

  /** Resolves with the next code that the server prints for email. */
  async readSignInCode(email: string): Promise<string> {
    const code = await waitUntil(() => this.codesByEmail.get(email));
    this.codesByEmail.delete(email);
    return code;
  }

  async createAuthor(email = this.generateEmail()): Promise<TestAuthor> {
    await this.http.post('/auth/email/request', { email });
    const { data } = await this.http.post('/auth/email/verify', {
      email,
      code: await this.readSignInCode(email),
    });
    return new TestAuthor(this.http, data);
  }

  /** Moves the start of every attempt at a quiz into the past, as if that much time had gone by. */
  backdateAttempts(quizId: string, seconds: number): void {
    const script = `import sqlite3, sys
with sqlite3.connect(sys.argv[1]) as database:
    database.execute("UPDATE attempts SET started_at = datetime(started_at, ?) WHERE quiz_id = ?", sys.argv[2:])`;
    execFileSync(pythonPath, [
      '-c',
      script,
      path.join(this.dataDirectory, 'quizfern.db'),
      `-${seconds} seconds`,
      quizId,
    ]);
  }
}
