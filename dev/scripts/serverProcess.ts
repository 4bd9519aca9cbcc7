import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;

/** A server executable and the environment variables that configure it. */
export interface ServerInstallation {
  binaryPath: string;
  environment: Record<string, string>;
  /** Hides the summaries that commands print. Errors are always shown. */
  isQuiet?: boolean;
}

export interface RunningServer {
  url: string;
  pid: number | undefined;
  /** Resolves when the process has exited, for any reason. */
  exited: Promise<unknown>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs one command of the server's CLI, and throws if it fails. */
export function runServerCommand(installation: ServerInstallation, ...args: string[]): void {
  const { isQuiet } = installation;
  execFileSync(installation.binaryPath, args, {
    env: { ...process.env, ...installation.environment },
    stdio: ['ignore', isQuiet ? 'ignore' : 'inherit', 'inherit'],
  });
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => undefined);
  return response?.ok ?? false;
}

/** Runs `serve` and resolves once /health responds with status 200. */
export async function startServer(
  { binaryPath, environment }: ServerInstallation,
  port: number,
  host = '127.0.0.1',
): Promise<RunningServer> {
  const child = spawn(binaryPath, ['serve'], {
    env: { ...process.env, ...environment, BIND_ADDRESS: `${host}:${port}` },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = `http://127.0.0.1:${port}`;
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      child.kill();
      throw new Error(`the server did not become healthy at ${url}`);
    }
    await sleep(25);
  }
  return {
    url,
    pid: child.pid,
    exited,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}
