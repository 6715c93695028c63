// Stand-ins for the phone, written from each library's source. They show that the app handles success, refusal
// and failure. They cannot show that the real calls are right.
import { PixelRatio, Platform, StyleSheet } from 'react-native';

export const device = {};

export function resetDevice() {
  const photoAccess = { granted: true, canAskAgain: true };
  Object.assign(device, { files: new Map(), photos: [], shared: [], diskFull: false, online: true, photoAccess });
}
resetDevice();

function put(uri, content) {
  if (device.diskFull) throw new Error('No space left on device');
  device.files.set(uri, content);
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    if (!this.uri.startsWith('file:///')) throw new Error(`Not a file URL: ${this.uri}`);
    this.name = this.uri.split('/').at(-1);
  }
}

class File extends Entry {
  get exists() {
    return device.files.has(this.uri);
  }
  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
  write(content) {
    put(this.uri, content);
  }
  delete() {
    if (!device.files.delete(this.uri)) throw new Error('No such file');
  }
  async move(to, { overwrite } = {}) {
    if (to.exists && !overwrite) throw new Error('The destination exists');
    put(to.uri, device.files.get(this.uri));
    this.delete();
  }
}

class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...device.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

export const fileSystem = { File, Directory, Paths: { cache: 'file:///cache', document: 'file:///documents' } };

/** The "picture" records its size in pixels, and the pixels that the view had before any stretching. */
export async function captureRef(view, { width, height }) {
  const density = PixelRatio.get();
  const scale = Platform.OS === 'ios' ? density : 1;
  const laidOut = StyleSheet.flatten(view.props.style);
  put('file:///tmp/capture.png', {
    size: [width, height].map((side) => Math.ceil(side * scale)),
    drawnAt: [laidOut.width, laidOut.height].map((side) => Math.round(side * density)),
  });
  return Platform.OS === 'ios' ? '/tmp/capture.png' : 'file:///tmp/capture.png';
}

const handed = (uri) => ({ name: new File(uri).name, content: device.files.get(uri) });

export const mediaLibrary = {
  requestPermissionsAsync: jest.fn(async () => device.photoAccess),
  Asset: { create: async (uri) => device.photos.push(handed(uri)) },
};

export const sharing = { shareAsync: async (uri, { mimeType }) => device.shared.push({ ...handed(uri), mimeType }) };

export const netInfo = {
  configure: () => {},
  fetch: async () => ({ isConnected: device.online }),
  addEventListener(listener) {
    listener({ isConnected: device.online });
    return () => {};
  },
};
