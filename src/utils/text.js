/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Like the server, ignores accents, case and repeated spaces. */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .replace(/\s+/g, ' ')
    .toLowerCase();
}
