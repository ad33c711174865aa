import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';
const PATIENCE_MS = 30_000;

export type Engine = { command: (port: number) => string[]; capabilities: object; install: string };

/** Repeats `attempt` until it stops throwing. */
export async function eventually<T>(attempt: () => Promise<T>): Promise<T> {
  for (const end = Date.now() + PATIENCE_MS; ; await sleep(200)) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > end) throw error;
    }
  }
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a driver of its own, and speaks the little of the W3C WebDriver protocol that we need. */
export async function withBrowser(engine: Engine, use: (browser: Browser) => Promise<void>) {
  const port = await freePort();
  const [program, ...args] = engine.command(port);
  // A process group, so that the display and the browser end with the driver.
  const driver = spawn(program, args, { detached: true, stdio: 'ignore' });
  const ended = new Promise<never>((_, reject) => {
    const explain = () => reject(new Error(`The driver did not start. ${engine.install}`));
    driver.on('error', explain).on('exit', explain);
  });

  async function call(path: string, body?: object, method = body ? 'POST' : 'GET') {
    const url = `http://127.0.0.1:${port}${path}`;
    const response = await fetch(url, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const { value } = await response.json();
    if (!response.ok)
      throw new Error(`${path} ${JSON.stringify(body)}: ${value.error}. ${value.message}`);
    return value;
  }

  try {
    await Promise.race([ended, eventually(() => call('/status'))]);
    const session = await call('/session', { capabilities: { alwaysMatch: engine.capabilities } });
    const path = `/session/${session.sessionId}`;
    const { browserName, browserVersion } = session.capabilities;
    const browser = browserOn((rest, body) => call(path + rest, body));
    await use({ ...browser, name: `${browserName} ${browserVersion}` }).finally(() =>
      call(path, undefined, 'DELETE'),
    );
  } finally {
    if (driver.pid && driver.exitCode === null) process.kill(-driver.pid);
  }
}

function browserOn(call) {
  const on = (css: string, action: string, body?: object) =>
    eventually(async () => {
      const element = await call('/element', { using: 'css selector', value: css });
      // Drivers scroll only as far as the edge, where a floating button may lie.
      await call('/execute/sync', {
        script: 'arguments[0].scrollIntoView({ block: "center" })',
        args: [element],
      });
      return call(`/element/${element[ELEMENT]}/${action}`, body);
    });
  return {
    open: (url: string) => call('/url', { url }),
    back: () => call('/back', {}),
    reload: () => call('/refresh', {}),
    run: (script: string) => call('/execute/sync', { script, args: [] }),
    screenshot: async () => Buffer.from(await call('/screenshot'), 'base64'),
    click: (css: string) => on(css, 'click', {}),
    type: (css: string, text: string) => on(css, 'value', { text }),
    text: (css: string): Promise<string> => on(css, 'property/textContent'),
  };
}

type Browser = ReturnType<typeof browserOn> & { name: string };
