// The part of expo-file-system that the adapters use.
export const fileContents = new Map<string, string>();

export const Paths = { document: { uri: 'file:///document' }, cache: { uri: 'file:///cache' } };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  create() {}
}

export class Directory extends Entry {
  delete() {
    for (const uri of fileContents.keys()) {
      if (uri.startsWith(`${this.uri}/`)) fileContents.delete(uri);
    }
  }
}

export class File extends Entry {
  get exists() {
    return fileContents.has(this.uri);
  }

  write(content) {
    fileContents.set(this.uri, content);
  }

  async copy(destination) {
    destination.write(fileContents.get(this.uri));
  }

  delete() {
    if (!fileContents.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}
