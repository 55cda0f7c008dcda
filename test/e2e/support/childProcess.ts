import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

/** Starts a server process and waits until a line of its output matches `readyPattern`. */
export async function startProcess(executablePath, {args = [], readyPattern, ...spawnOptions}) {
  const child = spawn(executablePath, args, spawnOptions);
  const closed = once(child, 'close');
  const outputLines: string[] = [];

  const readyMatch = await new Promise<RegExpMatchArray>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        outputLines.push(line);
        const match = line.match(readyPattern);
        if (match) {
          resolve(match);
        }
      });
    }
    child.on('close', code =>
      reject(new Error(`${executablePath} exited with code ${code}:\n${outputLines.join('\n')}`)),
    );
  });

  async function stop() {
    child.kill('SIGKILL');
    await closed;
  }

  return {readyMatch, outputLines, stop};
}
