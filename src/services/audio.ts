export type AudioServices = object;
