import {screen} from '@testing-library/react-native';
import {buildList, buildTeacherCard} from '../../../../test/builders';
import {advanceClock} from '../../../../test/clock';
import {networkFailure} from '../../../../test/fakes/api';
import {fillField} from '../../../../test/fillField';
import {pressButtonAndWait} from '../../../../test/press';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {TeacherPicker} from './TeacherPicker';

const teacher = buildTeacherCard();

function renderPicker(response, props = {}) {
  return renderWithProviders(
    <TeacherPicker isOpen value={[]} onChange={jest.fn()} onClose={jest.fn()} {...props} />,
    {routes: {'GET /teachers': response}},
  );
}

it('searches for the typed name', async () => {
  const {api} = await renderPicker(buildList());

  await fillField('Search teachers', ' nika ');
  await advanceClock(500);

  expect(api.getRequests('GET /teachers').at(-1).params.q).toBe('nika');
});

it('says when no teacher matches', async () => {
  await renderPicker(buildList());

  expect(await screen.findByText('No teachers found')).toBeVisible();
});

it('offers Retry when the search fails', async () => {
  await renderPicker(networkFailure);

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
});

it('removes a selected teacher who is not among the results', async () => {
  const onChange = jest.fn();
  await renderPicker(buildList(), {value: [teacher], onChange});

  await pressButtonAndWait('Remove Nika Zupan');

  expect(onChange).toHaveBeenCalledWith([]);
});

it('does not let the locked teacher be deselected', async () => {
  await renderPicker(buildList([teacher]), {value: [teacher], lockedId: teacher.id});

  expect(await screen.findByRole('checkbox', {name: /Nika Zupan/})).toBeDisabled();
});
