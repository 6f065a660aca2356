import type { BroadcastServices } from '@/services/broadcast';

export const previewBroadcastServices: BroadcastServices = {};
