export type BroadcastServices = object;
