import type { videos as source } from '../ms/videos';
import type { Translation } from '../types';

export const videos: Translation<typeof source> = {
  title: 'Videos',
  edit: 'Video',
  addFirst: 'Add first video',
  emptyTitle: 'No videos yet',
  emptyMessage:
    'Videos from a phone, YouTube or a lecture recording play on the TV between slides.',
  deleted: 'Video deleted',
  upload: 'Upload video',
  wifiRequired: 'Connect to the mosque’s Wi-Fi to upload a video.',
  playbackNeedsWifi: 'Connect to the mosque’s Wi-Fi to watch it.',
  chooseFile: 'Choose video',
  changeFile: 'Change video',
  fileHint: 'Choose a video from your gallery, up to 2 GB.',
  fileSize: 'Size: %{size}',
  fileRequired: 'Please choose a video.',
  tooLarge: 'This video is over 2 GB. Shorten it in your gallery, then choose it again.',
  startUpload: 'Start upload',
  sound: 'Play sound',
  soundHint: 'Always silent during the adhan and prayer',
  withSound: 'With sound',
  muted: 'Silent',
  converting: 'The TV box is preparing it…',
  notOnTv: 'This video does not play on the TV.',
  paste: 'Paste link',
  linkHint: 'In YouTube, tap Share, then Copy link.',
  previewHint: 'The preview appears here.',
  checkingLink: 'Checking the link…',
  linkUnverified:
    'The TV box cannot reach YouTube now. The TV skips this video while it has no internet.',
  sections: {
    queued: 'Upload queue',
    failed: 'Needs attention',
    pending: 'Being prepared',
  },
  queue: {
    progress: '%{percent}% of %{size}',
    keepOpen: 'Keep Tabuh open until it finishes.',
    waiting: 'Waiting for its turn',
    waitingForWifi: 'Waiting for the mosque’s Wi-Fi',
    failed: 'Upload failed',
    cancelTitle: 'Cancel this upload?',
    cancelMessage: 'The original stays in your gallery.',
    confirmCancel: 'Yes, cancel it',
  },
  failures: {
    conversionFailed: 'It could not be prepared for the TV. The file may be damaged.',
    diskFull: 'The TV box is full. Delete old videos or recordings, then try again.',
    fileMissing:
      'Its file is not on the TV box, because videos are not backed up. Upload it again.',
  },
  errors: {
    invalid_video_link:
      'This is not a link to a YouTube video. Copy the link of one video, not a channel or playlist.',
    video_unavailable:
      'This video is private, was removed, or its owner does not allow it to play outside YouTube.',
  },
  entities: {
    Video: 'the video',
  },
  fields: {
    url: 'Link',
    source: 'Source',
    soundEnabled: 'Sound',
    mediaKey: 'File',
    youtubeId: 'YouTube video ID',
    status: 'Status',
    failure: 'Reason for failure',
    recordingId: 'Recording',
    clipStart: 'Clip start (seconds)',
    clipEnd: 'Clip end (seconds)',
  },
  values: {
    pending: 'Being prepared',
    ready: 'Ready',
    failed: 'Failed',
    upload: 'From a phone',
    link: 'YouTube link',
    clip: 'Recording clip',
  },
};
