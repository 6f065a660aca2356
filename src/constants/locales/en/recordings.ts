import type * as source from '../ms/recordings';
import type { Translation } from '../types';

export const recordings: Translation<typeof source.recordings> = {
  title: 'Recordings',
  item: 'Recording',
  emptyTitle: 'No recordings yet',
  emptyMessage: 'Each recorded broadcast stays here until you delete it.',
  length: 'Length %{time}',
  deleted: 'Recording deleted',
  usage: '%{used} used · %{free} free',
  status: {
    recording: 'Recording now',
    processing: 'Being prepared',
    failed: 'Could not be prepared',
    absent: 'Not on this box',
  },
  statusHint: {
    recording: 'It can be played once the broadcast ends.',
    processing: 'This usually takes a few minutes.',
    failed: 'What was recorded is kept. Free some space, then try again.',
    absent: 'Backups hold no video, so this recording was not restored.',
  },
};

export const uploads: Translation<typeof source.uploads> = {
  title: 'Upload to YouTube',
  start: 'Upload',
  queue: 'Add to the queue',
  retry: 'The upload failed. Try again',
  cancel: 'Cancel the upload',
  wifiHint: "The upload starts when you open Tabuh on the mosque's Wi-Fi.",
  boxHint: 'The TV box does the upload, so you can close the app. It pauses during a broadcast.',
  status: {
    waitingForWifi: "Waiting for the mosque's Wi-Fi",
    queued: 'Queued for upload',
    uploading: 'Uploading %{percent}%',
    done: 'On YouTube',
    failed: 'Upload failed',
  },
};

export const clips: Translation<typeof source.clips> = {
  title: 'Cut a clip',
  hint: 'Show a part of this recording on the TV',
  pickHint: 'Choose the recording to cut a clip from.',
  clipStart: 'Start',
  clipEnd: 'End',
  length: 'Clip length %{time}',
  step: '%{seconds} s',
  sound: 'Play sound on the TV',
  save: 'Save the clip',
  saved: 'The clip is being prepared for the TV',
};
