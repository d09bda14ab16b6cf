const FILE_ICONS = [
  {pattern: /\.(zip|rar|7z)$/i, icon: 'folder-outline'},
  {pattern: /\.(xls[xm]?|ods|csv)$/i, icon: 'grid-outline'},
  {pattern: /\.(jpe?g|png|dwg)$/i, icon: 'image-outline'},
];
// "Anexo I do Edital" and "Errata do Edital" are other files.
const EDITAL_NAME_PATTERN = /^(?:(?!anexo|errata|retifica).)*edital/i;

export function getFileIcon(fileName) {
  return (
    FILE_ICONS.find(({pattern}) => pattern.test(fileName))?.icon ??
    'document-text-outline'
  );
}

/** @param {import('../../api/schema').AttachmentFile} file */
export function isViewable(file) {
  return file.media_type === 'application/pdf' || Boolean(file.is_convertible);
}

/** Returns the entry that a page citation means when it names only the archive. */
export function findMainEntry(entries) {
  const documents = entries.filter(isViewable);
  if (documents.length === 1) {
    return documents[0];
  }
  const editals = documents.filter(entry =>
    EDITAL_NAME_PATTERN.test(entry.file_name),
  );
  return editals.length === 1 ? editals[0] : undefined;
}

export function getEntryDirectory(entryName) {
  return entryName.split('/').slice(0, -1).join(' / ');
}

export function getEntryBaseName(entryName) {
  return entryName?.split('/').pop();
}
