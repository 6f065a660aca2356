import { type Directory, File } from 'expo-file-system';

// A path separator or a quote would break the path or an upload's header, and on Android
// expo-file-system throws for a URI that holds a bracket, a bar or a caret.
const UNSAFE_CHARACTER = /[/\\"[\]|^\r\n]/g;
// A file name has at most 255 bytes, and a character at most 4.
const MAX_NAME_LENGTH = 63;

/** Returns a file in directory, named as closely to name as the file system allows. */
export function resolveNamedFile(directory: Directory, name: string): File {
  const characters = [...name.replace(UNSAFE_CHARACTER, '_')];
  // The end of the name holds the extension.
  return new File(directory, characters.slice(-MAX_NAME_LENGTH).join(''));
}

export function removeIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
