import type * as source from '../ms/live-sources';
import type { Translation } from '../types';

export const sources: Translation<typeof source.sources> = {
  title: 'Cameras and sound',
  phoneCamera: 'Phone camera',
  kind: 'Kind',
  kinds: {
    camera: 'IP camera',
    audio: 'Sound stream',
  },
  choose: {
    camera: 'Choose a camera',
    audio: 'Choose extra sound',
  },
  add: {
    camera: 'Add an IP camera',
    audio: 'Add a sound stream',
  },
  addFirst: 'Add first camera',
  emptyTitle: 'No cameras yet',
  emptyMessage: 'Save an IP camera or CCTV to broadcast without holding a phone.',
  deleted: 'Source deleted',
  addressHint: "It is in the device's manual. Whoever installed it will know it too.",
  savedAddressHint: 'Leave it empty to keep the saved address and password.',
  username: 'User name (if any)',
  password: 'Password (if any)',
  test: 'Test the connection',
  testPassed: 'It works',
  testPicture: 'Picture from the camera',
  withSound: 'With sound',
  withoutSound: 'No sound',
  transcoded:
    'The TV box will convert this video. For a smoother broadcast, set the camera to H.264 at 1080p or less.',
  failures: {
    invalidAddress:
      'This is not a stream address. It starts with rtsp, rtmp or http and has no spaces.',
    forbiddenAddress: "This address is not allowed. Enter the camera's address, not the TV box's.",
    unreachable: 'The device does not answer. Check that it is on and that the address is right.',
    unauthorized: 'The device refused the user name or password.',
    pathNotFound:
      'The device answers, but has no stream at this address. Check the end of the address.',
    noVideo: 'This stream has no picture.',
    noAudio: 'This stream has no sound.',
  },
};
