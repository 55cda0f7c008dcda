import type {FilePicker} from '../../src/services/types';
import {selectFile} from './selectFile';

export const filePicker: FilePicker = {
  async pickCalendar() {
    const file = await selectFile('.ics,.ical,text/calendar');
    return (
      file && {name: file.name, byteCount: file.size, contentType: 'text/calendar', body: file}
    );
  },
};
