import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {cp} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import path from 'node:path';
import {startProcess} from './childProcess';

/** KORAK_PUBLIC_URL names the port, so the server cannot choose it. */
async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Installs dist/ in `directory` and starts it with nothing but settings in its environment. */
export async function startProductionServer(directory, settings) {
  await cp('dist', path.join(directory, 'release'), {recursive: true});
  const address = `127.0.0.1:${await findFreePort()}`;
  const url = `http://${address}`;
  const server = await startProcess(path.join(directory, 'release/korak'), {
    cwd: directory,
    env: {
      KORAK_ADDRESS: address,
      KORAK_PUBLIC_URL: url,
      KORAK_SIGNING_KEY: randomBytes(32).toString('hex'),
      KORAK_DATA_DIRECTORY: path.join(directory, 'data'),
      KORAK_OPERATOR_NAME: 'Društvo Korak',
      KORAK_OPERATOR_EMAIL: 'info@korak.example',
      KORAK_SMTP_HOST: '127.0.0.1',
      KORAK_SMTP_ENCRYPTION: 'none',
      KORAK_SMTP_FROM: 'Korak <hello@korak.example>',
      ...settings,
    },
    readyPattern: /"server started"/,
  });
  return {...server, url};
}
