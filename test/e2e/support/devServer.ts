import path from 'node:path';
import {startProcess} from './childProcess';

export const DEV_SERVER_PATH = path.resolve('build/korak-dev');

/** Starts the real server and the built web client on a free port. */
export async function startDevServer({dataDirectory, isSeeded, startTime}) {
  const {readyMatch, ...server} = await startProcess(DEV_SERVER_PATH, {
    args: [
      '-address=127.0.0.1:0',
      `-data-directory=${dataDirectory}`,
      '-web-directory=dist/web',
      `-seed=${isSeeded}`,
      `-start-time=${startTime}`,
    ],
    readyPattern: /^API listening on (\S+)/,
  });
  return {...server, url: readyMatch[1]};
}
