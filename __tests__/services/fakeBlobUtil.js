/** File contents by path. */
export const disk = new Map();

function listPaths(path) {
  return [...disk.keys()].filter(
    key => key === path || key.startsWith(`${path}/`),
  );
}

function readFile(path) {
  if (!disk.has(path)) {
    throw new Error(`No such file '${path}'`);
  }
  return disk.get(path);
}

/** A transfer as react-native-blob-util returns it, with controls for a test. */
export function createTask() {
  const controls = {};
  const task = new Promise((resolve, reject) => {
    controls.cancel = () => reject(new Error('canceled'));
    controls.respond = ({status, headers = {}, body}) =>
      resolve({info: () => ({status, headers}), text: () => body});
  });
  function subscribe(listener) {
    task.reportProgress = listener;
  }
  return Object.assign(task, controls, {
    progress: subscribe,
    uploadProgress: subscribe,
  });
}

/** The part of react-native-blob-util that the services use. */
const BlobUtil = {
  fs: {
    dirs: {DocumentDir: '/documents', CacheDir: '/cache'},
    mkdir: async () => {},
    exists: async path => listPaths(path).length > 0,
    ls: async path =>
      listPaths(path).map(key => key.slice(path.length).split('/')[1]),
    readFile: async path => readFile(path),
    stat: async path => ({size: readFile(path).length}),
    cp: async (source, destination) => disk.set(destination, readFile(source)),
    unlink: async path => listPaths(path).forEach(key => disk.delete(key)),
  },
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  fetch: jest.fn(),
  config: jest.fn(),
  android: {actionViewIntent: jest.fn()},
  ios: {presentPreview: jest.fn()},
};

export default BlobUtil;
