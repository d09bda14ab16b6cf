import {randomUUID} from 'expo-crypto';
import BlobUtil from 'react-native-blob-util';

// Each file is stored as <root>/<area>/<uuid>/<name>, so that it keeps its name
// in other apps and never replaces another.
const SEGMENT_COUNT = 3;
const MAX_NAME_LENGTH = 100;
const DEFAULT_MIME_TYPE = 'application/octet-stream';

const {fs} = BlobUtil;

/** @param {'uploads' | 'downloads'} area The system may purge downloads. */
export function getAreaDirectory(area) {
  return `${area === 'uploads' ? fs.dirs.DocumentDir : fs.dirs.CacheDir}/${area}`;
}

/** Makes `name` safe in a path and in a multipart header; keeps the extension. */
export function sanitizeFileName(name) {
  const safeName = name
    .normalize('NFC')
    .replace(/[^\wÀ-ÿ .()-]/g, '_')
    .slice(-MAX_NAME_LENGTH)
    .replace(/^\.+/, '');
  return safeName || 'file';
}

export async function createFilePath(area, name) {
  const directory = `${getAreaDirectory(area)}/${randomUUID()}`;
  await fs.mkdir(directory);
  return `${directory}/${sanitizeFileName(name)}`;
}

/** iOS moves the app's directories on update, so a stored URI's root is stale. */
export function resolveFilePath(file) {
  const [area, ...segments] = decodeURI(file.uri)
    .split('/')
    .slice(-SEGMENT_COUNT);
  return [getAreaDirectory(area), ...segments].join('/');
}

/** @returns {Promise<import('./ServicesContext').LocalFile>} */
export async function describeFile(path, {name, mimeType}) {
  const {size} = await fs.stat(path);
  return {
    uri: encodeURI(`file://${path}`),
    name,
    mimeType: mimeType ?? DEFAULT_MIME_TYPE,
    sizeBytes: size,
  };
}

/** Moves a temporary file to where it survives until it is uploaded. */
export async function storeForUpload(temporaryPath, {name, mimeType}) {
  const path = await createFilePath('uploads', name);
  await fs.cp(temporaryPath, path);
  await fs.unlink(temporaryPath);
  return describeFile(path, {name, mimeType});
}

export async function deleteDirectory(directory) {
  if (await fs.exists(directory)) {
    await fs.unlink(directory);
  }
}

export function deleteStoredFile(path) {
  return deleteDirectory(path.slice(0, path.lastIndexOf('/')));
}

/** Deletes every picked file and photo except `retainedFiles`. */
export async function retainUploads(retainedFiles) {
  const root = getAreaDirectory('uploads');
  const retainedPaths = retainedFiles.map(resolveFilePath);
  const names = (await fs.exists(root)) ? await fs.ls(root) : [];
  for (const name of names) {
    const directory = `${root}/${name}`;
    if (!retainedPaths.some(path => path.startsWith(`${directory}/`))) {
      await fs.unlink(directory);
    }
  }
}
