import type { MediaServices } from '../media';
import { filePicker } from './file-picker';
import { NativeVideoPlayer, NativeWebFrame } from './players';
import { pendingFiles, uploader } from './uploads';

export const nativeMediaServices: MediaServices = {
  filePicker,
  uploader,
  pendingFiles,
  VideoPlayer: NativeVideoPlayer,
  WebFrame: NativeWebFrame,
};
