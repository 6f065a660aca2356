import type { BroadcastServices } from '../broadcast';

export const nativeBroadcastServices: BroadcastServices = {};
