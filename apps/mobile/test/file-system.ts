import { File, Paths } from 'expo-file-system';

// Under jest-expo, expo-file-system runs on Expo's own in-memory disk.

export function fileInCache(name: string, content = 'content') {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

export function emptyDisk() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}
