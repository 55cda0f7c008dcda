import {screen} from '@testing-library/react-native';
import {openStep, renderSavedEvent, saveDraft} from '../../../test/editors';
import {buildErrorResponse, pendingResponse} from '../../../test/fakes/api';
import {advanceClock} from '../../../test/clock';
import {fillField} from '../../../test/fillField';
import {pressButtonAndWait} from '../../../test/press';

function renderCover(uploadResponse) {
  return renderSavedEvent(
    {status: 'draft', coverUrl: '/api/v1/photos/old'},
    {step: 'basics', routes: {'POST /photos': uploadResponse}},
  );
}

it('saves a photo whose upload ends on another step', async () => {
  let finishUpload;
  const {api} = await renderCover(() => new Promise(resolve => (finishUpload = resolve)));
  await pressButtonAndWait('Replace');
  await openStep('Where');

  finishUpload({url: '/api/v1/photos/new'});
  await advanceClock(100);

  expect((await saveDraft(api)).coverUrl).toBe('/api/v1/photos/new');
});

it('removes the photo', async () => {
  const {api} = await renderCover();

  await pressButtonAndWait('Remove photo');

  expect((await saveDraft(api)).coverUrl).toBeNull();
});

it('shows the progress of an upload', async () => {
  await renderCover(pendingResponse);

  await pressButtonAndWait('Replace');

  expect(screen.getByRole('progressbar', {name: 'Uploading'})).toBeVisible();
});

it('refuses to save during an upload', async () => {
  await renderCover(pendingResponse);
  await pressButtonAndWait('Replace');

  await pressButtonAndWait('Save draft');

  expect(screen.getByText(/still uploading/)).toBeOnTheScreen();
});

it('explains an unsupported file', async () => {
  await renderCover(buildErrorResponse(400, 'unsupported_image'));

  await pressButtonAndWait('Replace');

  expect(screen.getByText(/Choose a JPEG, PNG or WebP/)).toBeVisible();
});

it('keeps the previous photo when an upload fails', async () => {
  const {api} = await renderCover(buildErrorResponse(400, 'unsupported_image'));
  await fillField('Title', 'New title');

  await pressButtonAndWait('Replace');

  expect((await saveDraft(api)).coverUrl).toBe('/api/v1/photos/old');
});

it('names the limit for an oversized file', async () => {
  const {services} = await renderCover();
  services.photoPicker.pickPhoto.mockResolvedValue({byteCount: 16_000_000});

  await pressButtonAndWait('Replace');

  expect(screen.getByText(/under 15 MB/)).toBeVisible();
});

it('explains a failure of the picker', async () => {
  const {services} = await renderCover();
  services.photoPicker.pickPhoto.mockRejectedValue(new Error('permission'));

  await pressButtonAndWait('Replace');

  expect(screen.getByText(/couldn't open this photo/)).toBeVisible();
});
