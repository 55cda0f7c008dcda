import {buildProfile, buildTeacherCard} from '../../../test/builders';
import {pressButton} from '../../../test/press';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {Button} from '../../components/Button';
import {useProfileFeed} from './useProfileFeed';

function FeedButton({profile}) {
  const {feedAction, feedSheet} = useProfileFeed(profile);
  return (
    <>
      <Button {...feedAction} />
      {feedSheet}
    </>
  );
}

it.each([
  ['schools', buildProfile()],
  ['teachers', buildTeacherCard()],
])('gives a guest the feed under /%s', async (collection, profile) => {
  const {services} = await renderWithProviders(<FeedButton profile={profile} />);

  await pressButton('Subscribe to calendar');
  await pressButton(/Share or copy the link/);

  expect(services.sharing.shareLink).toHaveBeenCalledWith({
    title: profile.name,
    url: `https://korak.test/api/v1/${collection}/${profile.id}/calendar.ics`,
  });
});
