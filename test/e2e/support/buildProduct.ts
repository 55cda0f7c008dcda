import {execFileSync} from 'node:child_process';
import {DEV_SERVER_PATH} from './devServer';

export default function buildProduct() {
  execFileSync('npm', ['run', '--silent', 'build:web', '--', '--logLevel', 'error'], {
    stdio: 'inherit',
  });
  execFileSync('go', ['-C', 'server', 'build', '-o', DEV_SERVER_PATH, './dev'], {stdio: 'inherit'});
}
