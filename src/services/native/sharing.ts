import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { MessageSharing } from '../device';

// An item without content shares nothing. null would not do: React Native drops it from an object.
const NO_ITEM = { type: 'text' } as { type: 'text'; content: string };
// Given a picture and a text, these can drop the text, and the link with it. They get the text
// alone, and show YouTube's own picture as the link's preview.
const TEXT_ONLY_IOS_EXTENSIONS = {
  'net.whatsapp.WhatsApp.ShareExtension': NO_ITEM,
  'net.whatsapp.WhatsAppSMB.ShareExtension': NO_ITEM,
};

export const messageSharing: MessageSharing = {
  async shareMessage(message, imageDataUri) {
    // Without useInternalStorage, Android 11 and later cannot share a data URI.
    await Share.open({ message, url: imageDataUri, useInternalStorage: true, failOnCancel: false });
  },
};

export async function shareBroadcastLink(message: string, imageDataUri?: string): Promise<void> {
  if (Platform.OS !== 'ios' || !imageDataUri) {
    return messageSharing.shareMessage(message, imageDataUri);
  }
  const picture = { type: 'url', content: imageDataUri } as const;
  const pictureSource = {
    placeholderItem: picture,
    item: { default: picture, ...TEXT_ONLY_IOS_EXTENSIONS },
    dataTypeIdentifier: { default: 'public.jpeg' },
  };
  await Share.open({ message, activityItemSources: [pictureSource], failOnCancel: false });
}
