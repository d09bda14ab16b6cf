/** Formats the 7 digits of a CNAE subclass as 4649-4/08. */
export function formatCnae(code) {
  return `${code.slice(0, 4)}-${code[4]}/${code.slice(5)}`;
}
