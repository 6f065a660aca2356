import type { connection as source } from '../ms/connection';
import type { Translation } from '../types';

export const connection: Translation<typeof source> = {
  title: 'Connection',
  status: {
    connecting: 'Connecting…',
    local: 'Connected',
    cloud: 'Via cloud',
    offline: 'Offline',
    identityChanged: 'Box identity changed',
  },
  explanation: {
    connecting: 'Looking for the TV box.',
    local: 'This phone is connected directly to the TV box over Wi-Fi.',
    cloud:
      "You can manage the display and finance. Video uploads and broadcasts need the mosque's Wi-Fi.",
    offline: "Check that the TV box is on and that this phone is on the mosque's Wi-Fi.",
    identityChanged:
      "Another device answers at the TV box's address, so nothing was sent. If you are on another Wi-Fi, ignore this. If the box was replaced, join again.",
  },
  offlineBanner: 'Showing the last saved data. Editing is off.',
  identityChangedBanner: 'The connection is blocked for safety.',
  review: 'Review',
  cloudLink: 'Cloud link',
  linked: 'Linked. You can manage it from anywhere.',
  notLinked: 'Not linked',
  changeAddress: 'Change the TV box address',
  newAddress: 'New TV box address',
  newAddressHint: 'If the router has changed its address. There is no need to join again.',
  addressExample: 'For example: 192.168.1.20:8443',
  connect: 'Connect',
  joinAgain: 'Join again',
};
