const FILE_ICONS = [
  {pattern: /\.(zip|rar|7z)$/i, icon: 'folder-outline'},
  {pattern: /\.(xls[xm]?|ods|csv)$/i, icon: 'grid-outline'},
  {pattern: /\.(jpe?g|png|dwg)$/i, icon: 'image-outline'},
];

export function getFileIcon(fileName) {
  return (
    FILE_ICONS.find(({pattern}) => pattern.test(fileName))?.icon ??
    'document-text-outline'
  );
}

/** @param {import('../../api/schema').AttachmentFile} file */
export function isPdf(file) {
  return file.media_type === 'application/pdf';
}

export function getEntryBaseName(entryName) {
  return entryName?.split('/').pop();
}
