/** expo-image-manipulator over the fake file system. Like the real one, every save leaves a file. */
const { contents } = require('./fakeFileSystem');

let saves = 0;

const imageOf = (bytes) => ({
  bytes,
  width: 800,
  height: 600,
  release() {},
  async saveAsync({ format }) {
    const uri = `file:///cache/ImageManipulator/${++saves}.${format}`;
    contents.set(uri, bytes);
    return { uri, base64: bytes.toString('base64') };
  },
});

function manipulate(source) {
  const drawing = {
    resize: () => drawing,
    release() {},
    async renderAsync() {
      const bytes = source.bytes ?? contents.get(source);
      if (!bytes?.length) throw new Error('Could not load the image');
      return imageOf(bytes);
    },
  };
  return drawing;
}

module.exports = { SaveFormat: { JPEG: 'jpg', PNG: 'png' }, ImageManipulator: { manipulate } };
