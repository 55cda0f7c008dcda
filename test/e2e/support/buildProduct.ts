import {execFileSync} from 'node:child_process';
import {DEV_SERVER_PATH} from './devServer';
import {SMTP_SERVER_PATH} from './smtpServer';

/** Hides the output unless the command fails. */
function runCommand(command, args) {
  execFileSync(command, args, {stdio: 'pipe'});
}

export default function buildProduct() {
  runCommand('npm', ['run', 'build']);
  runCommand('go', ['-C', 'server', 'build', '-o', DEV_SERVER_PATH, './dev']);
  runCommand('go', ['-C', 'server', 'build', '-o', SMTP_SERVER_PATH, './test/smtpserver']);
}
