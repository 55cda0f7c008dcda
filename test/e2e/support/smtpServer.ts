import path from 'node:path';
import {expect} from '@playwright/test';
import {startProcess} from './childProcess';

export const SMTP_SERVER_PATH = path.resolve('build/smtp-server');

export async function startSmtpServer() {
  const {readyMatch, outputLines, stop} = await startProcess(SMTP_SERVER_PATH, {
    readyPattern: /^\d+$/,
  });

  const listSubjects = email =>
    outputLines
      .slice(1)
      .map(line => JSON.parse(line))
      .filter(message => message.Recipients.includes(email))
      .map(message => message.Subject);

  async function readCode(email) {
    await expect.poll(() => listSubjects(email)).not.toEqual([]);
    return listSubjects(email).at(-1).match(/\d{6}/)[0];
  }

  return {port: readyMatch[0], readCode, stop};
}
