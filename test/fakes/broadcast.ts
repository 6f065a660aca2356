import type { BroadcastServices } from '@/services/broadcast';

export function createFakeBroadcastServices() {
  return {} satisfies BroadcastServices;
}
