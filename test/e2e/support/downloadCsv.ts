import {readFile} from 'node:fs/promises';
import {pressButton} from './actions';

/** Presses "Download CSV" and returns the saved file, without its header row. */
export async function downloadCsv(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download CSV'),
  ]);
  const content = await readFile(await download.path(), 'utf8');
  return {fileName: download.suggestedFilename(), rows: content.trimEnd().split('\r\n').slice(1)};
}
