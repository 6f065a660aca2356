import { Platform } from 'react-native';
import Share from 'react-native-share';

import { messageSharing, shareBroadcastLink } from '@/services/native/sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const MESSAGE = 'Kuliah Maghrib https://youtu.be/abc';
const PICTURE = 'data:image/jpeg;base64,AAAA';
const WHATSAPP = 'net.whatsapp.WhatsApp.ShareExtension';

/** Returns what the chosen app receives. On iOS, a null entry does not reach the native module. */
function listSharedContent(activityType: string) {
  const [{ message, url, activityItemSources = [] }] = jest.mocked(Share.open).mock.lastCall!;
  const items = activityItemSources.map(
    ({ item }) => item[activityType as keyof typeof item] ?? item.default,
  );
  return [message, url, ...items.map((item) => item?.content)].filter(Boolean);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.mocked(Share.open).mockReset();
});

test.each([
  ['android', WHATSAPP, PICTURE, [MESSAGE, PICTURE]],
  ['ios', 'message', PICTURE, [MESSAGE, PICTURE]],
  ['ios', WHATSAPP, PICTURE, [MESSAGE]],
  ['ios', 'message', undefined, [MESSAGE]],
] as const)(
  'on %s, %s with the picture %s receives %j',
  async (platform, activityType, picture, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await shareBroadcastLink(MESSAGE, picture);

    expect(listSharedContent(activityType)).toEqual(expected);
  },
);

test.each([
  ['a message', messageSharing.shareMessage],
  ['a broadcast link', shareBroadcastLink],
])('closing the share sheet of %s is no error', async (_subject, shareContent) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(Share.open).mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, message: '' };
  });

  await expect(shareContent(MESSAGE, PICTURE)).resolves.toBeUndefined();
});
