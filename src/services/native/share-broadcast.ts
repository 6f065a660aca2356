import { Platform } from 'react-native';
import Share from 'react-native-share';

import { nativeDeviceServices } from './device';

// Given a picture and a text, these can drop the text, and the link with it. They get the text
// alone, and show YouTube's own picture as the link's preview.
const TEXT_ONLY_IOS_EXTENSIONS = {
  'net.whatsapp.WhatsApp.ShareExtension': null,
  'net.whatsapp.WhatsAppSMB.ShareExtension': null,
};

export async function shareBroadcastLink(message: string, imageDataUri?: string): Promise<void> {
  if (Platform.OS !== 'ios' || !imageDataUri) {
    return nativeDeviceServices.messageSharing.shareMessage(message, imageDataUri);
  }
  const picture = { type: 'url', content: imageDataUri } as const;
  const pictureSource = {
    placeholderItem: picture,
    item: { default: picture, ...TEXT_ONLY_IOS_EXTENSIONS },
    dataTypeIdentifier: { default: 'public.jpeg' },
  };
  await Share.open({ message, activityItemSources: [pictureSource], failOnCancel: false });
}
