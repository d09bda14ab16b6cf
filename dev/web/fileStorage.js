// An object URL ends with its page, so a file that must survive a reload is
// also kept in the Cache API.
const CACHE_NAME = 'preview.files';

function getCacheKey(file) {
  return `/${encodeURIComponent(file.uri)}`;
}

export function createLocalFile(blob, name) {
  return {
    uri: URL.createObjectURL(blob),
    name,
    mimeType: blob.type || 'application/octet-stream',
    sizeBytes: blob.size,
  };
}

export async function storeLocalFile(blob, name) {
  const file = createLocalFile(blob, name);
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(file), new Response(blob));
  return file;
}

export async function readLocalFile(file) {
  const response =
    (await caches.match(getCacheKey(file))) ?? (await fetch(file.uri));
  return response.blob();
}

export async function deleteLocalFile(file) {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(getCacheKey(file));
}
