/** The length that every limit counts: Unicode code points after trimming. */
export function countCharacters(text) {
  return [...text.trim()].length;
}

/** Lower case without accents, so that a search for `sao` finds `São Paulo`. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** `Alex Lindqvist` gives `AL`. */
export function getInitials(name) {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

/** A sort comparator by code unit, which also orders ISO dates and instants. */
export function compareText(first, second) {
  return Number(first > second) - Number(first < second);
}
