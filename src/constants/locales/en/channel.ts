import type * as source from '../ms/channel';
import type { Translation } from '../types';

export const channel: Translation<typeof source.channel> = {
  title: 'YouTube channel',
  introduction: "Connect the mosque's channel to broadcast to YouTube and to upload recordings.",
  clientSecret: 'Client secret',
  secretHint: 'Leave it empty to use the saved secret.',
  connect: 'Connect the channel',
  setupTitle: 'How to get these',
  setupHint: 'It is free and done only once. It is easier on a computer.',
  steps: {
    api: {
      title: '1. Turn on the YouTube API',
      detail: 'Create a Google Cloud project, then press Enable.',
    },
    consent: {
      title: '2. Publish the project',
      detail: 'Press Publish app. Otherwise the connection ends after 7 days.',
    },
    client: {
      title: '3. Create a client',
      detail: 'Choose the type “TVs and Limited Input devices”, then copy its ID and secret.',
    },
  },
  enterCode: 'Enter this code at %{address}',
  waiting: 'Waiting for Google',
  codeHint:
    "Sign in with the account that owns the mosque's channel, allow access, then come back here.",
  openGoogle: 'Copy the code and open Google',
  connected: 'Connected',
  connectedHint: 'Turn on YouTube in the Live tab to broadcast to this channel.',
  disconnect: 'Disconnect the channel',
  disconnectTitle: 'Disconnect this channel?',
  disconnectMessage: 'Broadcasts and uploads to YouTube will stop. Existing videos stay.',
  disconnectConfirm: 'Disconnect',
  failures: {
    unreachable: "YouTube cannot be reached. Check the mosque's internet.",
    notConnected: 'No YouTube channel is connected. Ask the Administrator to connect one.',
    consentExpired:
      "Google's permission has ended. The Administrator needs to connect the channel again.",
    invalidClient:
      "Google does not accept this client ID or secret. Check both, and the client's type.",
    accessDenied: 'Access was not allowed at Google. Please try again.',
    codeExpired: 'The code has expired. Connect again for a new one.',
    apiDisabled: 'The YouTube API is not turned on in the Google project.',
    noChannel: 'That Google account has no YouTube channel. Create one first.',
    liveNotEnabled:
      'Live streaming is not enabled for this channel. Enable it at youtube.com/features; it can take 24 hours.',
    liveBlocked:
      'YouTube has blocked live streaming on this channel. See why at youtube.com/features.',
    quotaExceeded: "YouTube's daily limit has been reached. Try again tomorrow.",
    longUploadNotAllowed:
      'Videos over 15 minutes need a verified channel. Verify it at youtube.com/verify.',
    rejected: 'YouTube refused the request. Check the channel in YouTube Studio.',
  },
};
