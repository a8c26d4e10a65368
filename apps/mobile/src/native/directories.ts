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

/** Every directory that holds an account's files. */
export function openAccountDirectories(): Directory[] {
  return [
    openDurableImageDirectory(),
    openSharedFileDirectory(),
    // expo-image-picker and expo-image-manipulator each leave a copy of every picked photo.
    openDirectory(Paths.cache, 'ImagePicker'),
    openDirectory(Paths.cache, 'ImageManipulator'),
  ];
}
