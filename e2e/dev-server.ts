import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

export interface DevServer {
  url: string;
  stop: () => void;
}

const findFreePort = async (): Promise<number> => {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
};

const isResponding = (url: string): Promise<boolean> =>
  fetch(`${url}/status`).then(
    () => true,
    () => false,
  );

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Runs an Expo CLI server on a free port until `stop` or process exit. */
export const startExpoServer = async (
  projectDirectory: string,
  cliArguments: string[],
): Promise<DevServer> => {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn(
    process.execPath,
    [EXPO_CLI_PATH, ...cliArguments, '--port', String(port)],
    // CI mode turns off file watching and prompts.
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const stop = () => void child.kill();
  process.once('exit', stop);

  while (!(await isResponding(url))) {
    if (child.exitCode !== null)
      throw new Error(
        `expo ${cliArguments[0]} exited with code ${child.exitCode}`,
      );
    await delay(POLL_INTERVAL_MS);
  }
  return { url, stop };
};

export const startDevServer = (projectDirectory: string): Promise<DevServer> =>
  startExpoServer(projectDirectory, ['start', '--offline']);
