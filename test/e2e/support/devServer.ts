import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';

export const DEV_SERVER_PATH = path.resolve('build/korak-dev');

function waitForUrl(child) {
  return new Promise<string>((resolve, reject) => {
    createInterface({input: child.stdout}).on('line', line => {
      const url = line.match(/^API listening on (\S+)/)?.[1];
      if (url) {
        resolve(url);
      }
    });
    child.on('exit', code => reject(new Error(`The dev server exited with code ${code}`)));
  });
}

/** Starts the real server and the built web client on a free port, with their own database. */
export async function startDevServer({isSeeded, startTime}) {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'korak-e2e-'));
  const child = spawn(
    DEV_SERVER_PATH,
    [
      '-address=127.0.0.1:0',
      `-data-directory=${dataDirectory}`,
      '-web-directory=dist/web',
      `-seed=${isSeeded}`,
      `-start-time=${startTime}`,
    ],
    {stdio: ['ignore', 'pipe', 'inherit']},
  );
  const exited = once(child, 'exit');

  async function stop() {
    child.kill('SIGKILL');
    await exited;
    await rm(dataDirectory, {recursive: true});
  }

  return {url: await waitForUrl(child), stop};
}
