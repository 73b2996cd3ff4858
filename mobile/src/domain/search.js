/** Returns whether every word of `query` occurs in one of `texts`, ignoring case. */
export function matchesSearch(query, texts) {
  const searchedText = texts.join(' ').toLowerCase();
  return query
    .toLowerCase()
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
