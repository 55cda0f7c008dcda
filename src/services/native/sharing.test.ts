import {Platform, Share} from 'react-native';
import {sharing} from './sharing';

it("puts the link where the platform's share sheet reads it", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: Share.sharedAction});
  const url = 'https://korak.test/events/1';

  await sharing.shareLink({title: 'Swingout clinic', url});

  const [content] = share.mock.lastCall;
  expect(Platform.select({ios: content.url, android: content.message})).toContain(url);
});
