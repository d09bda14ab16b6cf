export const MAX_KEYWORD_COUNT = 30;

// A comma before a digit is a decimal separator, as in "cabo 2,5 mm".
const KEYWORD_SEPARATOR_PATTERN = /[;\n]|,(?!\d)/;
// An "ou" that an even number of quotes follows is outside any phrase.
const OR_PATTERN = /\s+(?:ou|or)\s+(?=(?:[^"]*"[^"]*")*[^"]*$)/i;
const MINUS_PATTERN = /(?:^|\s)[-–—]\s*/;

export function removeRepeatedKeywords(keywords) {
  const entries = keywords
    .filter(Boolean)
    .map(keyword => [keyword.toLowerCase(), keyword]);
  return [...new Map(entries).values()];
}

/** Splits typed text into keywords, and the exclusions that start with a minus sign. */
function parseDraft(draft) {
  const parts = draft.split(KEYWORD_SEPARATOR_PATTERN).map(text => text.trim());
  const isExclusion = part => part.search(MINUS_PATTERN) === 0;
  return {
    keywords: parts.filter(part => !isExclusion(part)),
    exclusions: parts
      .filter(isExclusion)
      .flatMap(part => part.split(MINUS_PATTERN)),
  };
}

/** Returns the keywords of a keyword field, including the text not yet added. */
export function listKeywords({keywords, draft}) {
  return removeRepeatedKeywords([...keywords, ...parseDraft(draft).keywords]);
}

/** Returns the exclusions of the form. "-recapagem" is one in either field. */
export function listExclusions({included, excluded}) {
  return removeRepeatedKeywords([
    ...listKeywords(excluded),
    ...parseDraft(excluded.draft).exclusions,
    ...parseDraft(included.draft).exclusions,
  ]);
}

/** Shows a rule's only keyword as the list of its alternatives. */
export function convertToKeywordField(keywords) {
  const isJoined = keywords.length <= 1;
  return {
    keywords: isJoined
      ? keywords.flatMap(keyword => keyword.split(OR_PATTERN))
      : keywords,
    draft: '',
    isJoined,
  };
}

export function convertToKeywords(included) {
  const keywords = listKeywords(included);
  return included.isJoined && keywords.length > 1
    ? [keywords.join(' ou ')]
    : keywords;
}
