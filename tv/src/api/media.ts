export function getMediaUrl(mediaKey: string): string {
  return `/media/${mediaKey}`;
}

export function getThumbnailUrl(mediaKey: string): string {
  return `/media/${mediaKey}/thumbnail`;
}
