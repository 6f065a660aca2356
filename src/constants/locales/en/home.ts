import type { home as source } from '../ms/home';
import type { Translation } from '../types';

export const home: Translation<typeof source> = {
  tabs: {
    index: 'Home',
    display: 'Display',
    live: 'Live',
    finance: 'Finance',
    more: 'More',
  },
  onTvNow: 'On the TV now',
  viewTv: 'View TV',
  rotate: 'Rotate',
  previewImage: 'TV picture: %{title}',
  preview: {
    waiting: 'Waiting for the TV…',
    unavailable: 'No picture from the TV',
  },
  previewHint: 'Refreshes every 5 seconds.',
  previewUnavailableHint:
    'Check that the TV box is on. No picture is sent while a join code is on the screen.',
  tvMockup: 'Preview on the TV',
  messagesAndMedia: 'Messages and media',
  cardsAndSettings: 'Cards and TV settings',
};
