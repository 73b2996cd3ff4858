/** iOS types a curly apostrophe, and Android a straight one. */
function normalizeText(text) {
  return text.toLowerCase().replace(/’/g, "'");
}

/** Returns whether every word of `query` occurs in one of `texts`, ignoring case. */
export function matchesSearch(query, texts) {
  const searchedText = normalizeText(texts.join(' '));
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
