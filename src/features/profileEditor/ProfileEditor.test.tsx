import {screen} from '@testing-library/react-native';
import {
  buildProfile,
  buildTeacherCard,
  buildUser,
  ljubljanaCoordinates,
} from '../../../test/builders';
import {getLastBody, renderEditor} from '../../../test/editors';
import {buildErrorResponse, timeoutFailure} from '../../../test/fakes/api';
import {fillField} from '../../../test/fillField';
import {pressButtonAndWait, pressControlAndWait} from '../../../test/press';

const renderSchool = routes => renderEditor('/organizer/profiles/school/school-1', routes);

async function submitNewSchool(routes) {
  const context = await renderEditor('/organizer/profiles/school/new', routes);
  await fillField('School name', ' Studio Ritem ');
  await pressButtonAndWait(/^Dance styles/);
  await pressControlAndWait('checkbox', 'Balboa');
  await pressButtonAndWait('Done');
  await pressButtonAndWait(/^City/);
  await pressButtonAndWait('Ljubljana, SI');
  await pressButtonAndWait('Create profile');
  return context;
}

describe('a new profile', () => {
  it('is created with the coordinates of its city', async () => {
    const {api} = await submitNewSchool({'POST /schools': buildProfile()});

    expect(getLastBody(api, 'POST /schools')).toMatchObject({
      name: 'Studio Ritem',
      styles: ['balboa'],
      hasPin: false,
      ...ljubljanaCoordinates,
    });
  });

  it('closes the editor once it is created', async () => {
    await submitNewSchool({'POST /schools': buildProfile()});

    expect(screen.queryByLabelText('School name', {includeHiddenElements: true})).toBeNull();
  });

  it('is updated when its name changed between two attempts', async () => {
    const {api} = await submitNewSchool({'POST /schools': timeoutFailure});
    api.setResponse('POST /schools', buildProfile());

    await fillField('School name', 'Studio Korak');
    await pressButtonAndWait('Create profile');

    expect(getLastBody(api, 'PUT /schools/school-1').name).toBe('Studio Korak');
  });

  it('names each missing field', async () => {
    await renderEditor('/organizer/profiles/school/new');

    await pressButtonAndWait('Create profile');

    expect(
      screen.getAllByText(/This is required|at least one style|city from the list/),
    ).toHaveLength(3);
  });

  it("suggests the user's name for a teacher", async () => {
    await renderEditor('/organizer/profiles/teacher/new');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(buildUser().displayName);
  });
});

describe('a saved profile', () => {
  it("saves a teacher's role", async () => {
    const teacher = buildProfile({...buildTeacherCard(), canEdit: true});
    const {api} = await renderEditor('/organizer/profiles/teacher/teacher-1', {
      'GET /teachers/:id': teacher,
    });

    await pressControlAndWait('radio', 'DJ');
    await pressButtonAndWait('Save');

    expect(getLastBody(api, 'PUT /teachers/teacher-1').role).toBe('DJ');
  });

  it('shows no form to someone who cannot edit it', async () => {
    await renderSchool({'GET /schools/:id': buildProfile({canEdit: false})});

    expect(screen.getByText("You can't edit this profile")).toBeVisible();
  });

  it("shows the server's error under its field", async () => {
    const fields = {name: {code: 'invalid'}};
    await renderSchool({
      'PUT /schools/:id': buildErrorResponse(400, 'validation_failed', {fields}),
    });

    await pressButtonAndWait('Save');

    expect(screen.getByHintText("This doesn't look right.")).toHaveDisplayValue('Studio Ritem');
  });

  it('asks before discarding an edit', async () => {
    await renderSchool();
    await fillField('Bio (optional)', 'Swing since 2009');

    await pressButtonAndWait('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('says how many events a deletion would cancel now', async () => {
    const {api} = await renderSchool();
    api.setResponse('GET /schools/:id', buildProfile({canEdit: true, futureEventCount: 12}));

    await pressButtonAndWait('Delete profile');

    expect(screen.getByText(/12 upcoming events will be cancelled/)).toBeVisible();
  });

  it.each([
    ['Delete', 1],
    ['Keep profile', 0],
  ])('answers "%s" with %i deletion requests', async (answer, expectedCount) => {
    const {api} = await renderSchool({'DELETE /schools/:id': null});

    await pressButtonAndWait('Delete profile');
    await pressButtonAndWait(answer);

    expect(api.getRequests('DELETE /schools/school-1')).toHaveLength(expectedCount);
  });
});
