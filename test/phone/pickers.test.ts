import {nativeModules} from './nativeModules';
import {filePicker} from '../../src/services/native/filePicker';
import {photoPicker} from '../../src/services/native/photoPicker';

describe('photo picker', () => {
  const {launchImageLibrary} = nativeModules.ImagePicker;

  function setResponse(response) {
    launchImageLibrary.mockImplementation((_options, respond) => respond(response));
  }

  it('puts the selected photo in the multipart field "file"', async () => {
    const append = jest.spyOn(FormData.prototype, 'append');
    setResponse({assets: [{uri: 'file:///a.png', fileName: 'a.png', type: 'image/png'}]});

    await photoPicker.pickPhoto();

    expect(append).toHaveBeenCalledWith('file', {
      uri: 'file:///a.png',
      name: 'a.png',
      type: 'image/png',
    });
  });

  it('asks for a representation other than HEIC', async () => {
    setResponse({didCancel: true});

    await photoPicker.pickPhoto();

    expect(launchImageLibrary.mock.lastCall[0].assetRepresentationMode).toBe('compatible');
  });

  it('returns null when the user cancels', async () => {
    setResponse({didCancel: true});

    expect(await photoPicker.pickPhoto()).toBeNull();
  });

  it('rejects when access is denied', async () => {
    setResponse({errorCode: 'permission'});

    await expect(photoPicker.pickPhoto()).rejects.toThrow('errorCode permission');
  });
});

describe('calendar picker', () => {
  const {pick, keepLocalCopy} = nativeModules.RNDocumentPicker;

  beforeEach(() => {
    pick.mockResolvedValue([{uri: 'content://drive/1', name: 'urnik.ics', size: 900}]);
  });

  it('returns a local copy of the selected file', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///import.ics'}]);

    expect(await filePicker.pickCalendar()).toMatchObject({
      name: 'urnik.ics',
      body: {uri: 'file:///import.ics'},
    });
  });

  it('rejects when the file cannot be copied', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space left'}]);

    await expect(filePicker.pickCalendar()).rejects.toThrow('No space left');
  });

  it('returns null when the user cancels', async () => {
    pick.mockRejectedValue(Object.assign(new Error('canceled'), {code: 'OPERATION_CANCELED'}));

    expect(await filePicker.pickCalendar()).toBeNull();
  });
});
