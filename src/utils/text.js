/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}
