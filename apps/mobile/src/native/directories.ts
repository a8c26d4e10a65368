import { Directory, Paths } from 'expo-file-system';

function openDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

export function openDurableImageDirectory(): Directory {
  return openDirectory(Paths.document, 'images');
}

export function openSharedFileDirectory(): Directory {
  return openDirectory(Paths.cache, 'shared');
}
