/** expo-file-system's `File` and `Directory`, in memory. `contents` holds each file's bytes by URI. */
const contents = new Map();
const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

class Entry {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

class File extends Entry {
  get exists() {
    return contents.has(this.uri);
  }
  get size() {
    return contents.get(this.uri)?.length ?? 0;
  }
  create = () => void contents.set(this.uri, Buffer.alloc(0));
  write = (data, { encoding } = {}) => void contents.set(this.uri, Buffer.from(data, encoding));
  text = async () => contents.get(this.uri).toString();
  bytes = async () => new Uint8Array(contents.get(this.uri));
  base64 = async () => contents.get(this.uri).toString('base64');
  delete = () => void contents.delete(this.uri);
  open() {
    const { uri } = this;
    if (uri.startsWith('content:')) throw new Error(`File handle is not supported for ${uri}`);
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(contents.get(uri).subarray(this.offset, (this.offset += length)));
      },
      writeBytes: (bytes) => void contents.set(uri, Buffer.concat([contents.get(uri), bytes])),
      close() {},
    };
  }
  async copy(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    contents.set(target.uri, contents.get(this.uri));
  }
  async move(target, options) {
    await this.copy(target, options);
    this.delete();
  }
}

class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  create = () => undefined;
  list = () =>
    [...contents.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  delete = () => this.list().forEach((file) => file.delete());
}

const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};

module.exports = { File, Directory, FileMode: {}, Paths, contents };
