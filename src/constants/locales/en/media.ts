import type { media as source } from '../ms/media';
import type { Translation } from '../types';

export const media: Translation<typeof source> = {
  chooseImage: 'Choose picture',
  changeImage: 'Change picture',
  removeImage: 'Remove',
  takePhoto: 'Camera',
  uploading: 'Uploading…',
  cancelUpload: 'Cancel upload',
  imageRequired: 'Please choose a picture.',
  waitForUpload: 'Wait until the picture has been uploaded.',
  pickFailed: 'That file could not be opened. Try again or choose another.',
  cameraDeniedTitle: 'Allow the camera',
  cameraDeniedMessage: 'To take a picture, allow Tabuh to use the camera in your phone’s Settings.',
  errors: {
    unsupported_image:
      'This file is damaged or is not a picture. Choose a JPEG, PNG, HEIC or WebP picture.',
    unsupported_sound: 'This file is damaged or has no sound. Choose an MP3, M4A or WAV file.',
    unsupported_video: 'This file is damaged or is not a video. Please choose another video.',
    file_too_large: 'This file is over %{maxMegabytes} MB. Please choose a smaller one.',
    image_too_large: 'This picture is too large. Take it again at normal resolution.',
    sound_too_long: 'This sound is longer than 10 minutes. Please choose a shorter one.',
    media_missing: 'That file is no longer on the TV box. Please upload it again.',
    file_unreadable: 'That file is no longer on this phone. Please choose it again.',
  },
};
