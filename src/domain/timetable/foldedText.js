// The token finders match against folded text: lower case, no accents, one kind of dash, and the
// same length as the original, so that an index is valid in both. A recognised span is overwritten
// with an upper-case marker, which no later pattern can mistake for the user's text.

/** @typedef {{ index: number, endIndex: number }} Span `endIndex` is exclusive. */

export const DATE_MARKER = 'D';
export const TIME_MARKER = 'T';
export const OTHER_MARKER = 'X';

const DASH_PATTERN = /[\u2010-\u2015\u2212\u2192\u301c\ufe58\ufe63\uff0d\uff5e]/;
const APOSTROPHE_PATTERN = /[\u00b4\u2018\u2019\u2032]/;
const EDGE_PUNCTUATION = String.raw`[\s\-\u2010-\u2015\u2212\u2192:;,|/@*•·▪●◦‣►>~=_#]`;
// The lookbehind keeps a long run of punctuation inside the text from being rescanned.
const EDGE_PATTERN = new RegExp(
  `^(?:${EDGE_PUNCTUATION}|\\.)+|(?<!${EDGE_PUNCTUATION})${EDGE_PUNCTUATION}+$`,
  'g',
);

function foldCharacter(character) {
  if (DASH_PATTERN.test(character)) {
    return '-';
  }
  if (APOSTROPHE_PATTERN.test(character)) {
    return "'";
  }
  return character === '\uff1a' ? ':' : character.normalize('NFD')[0];
}

export function foldText(text) {
  return text.replace(/[\u0080-\uffff]/g, foldCharacter).toLowerCase();
}

/** Tabs stay, so that the cells keep their positions. */
export function maskSpans(foldedText, spans, marker) {
  return spans.reduce(
    (text, { index, endIndex }) =>
      text.slice(0, index) +
      text.slice(index, endIndex).replace(/[^\t]/g, marker) +
      text.slice(endIndex),
    foldedText,
  );
}

/** @returns {Span} */
export function getMatchSpan(match) {
  return { index: match.index, endIndex: match.index + match[0].length };
}

/** The text on each side of `span`, up to the tab that ends its cell. */
export function getCellContext(text, { index, endIndex }) {
  const cellIndex = index === 0 ? 0 : text.lastIndexOf('\t', index - 1) + 1;
  const cellEndIndex = text.indexOf('\t', endIndex);
  return {
    before: text.slice(cellIndex, index),
    after: text.slice(endIndex, cellEndIndex < 0 ? text.length : cellEndIndex),
  };
}

/** Collapses spaces, and removes bullets and separators from both ends. */
function trimPunctuation(text) {
  return text.replace(/(?:\s|\.{3,})+/g, ' ').replace(EDGE_PATTERN, '');
}

/** The cells of `text` that remain once every span marked in `maskedText` is removed. */
export function getUnmaskedCells(text, maskedText) {
  const cells = text.split('\t');
  return maskedText
    .replace(/[([][A-Z ,]*[A-Z][A-Z ,]*[)\]]/g, match => OTHER_MARKER.repeat(match.length))
    .split('\t')
    .map((maskedCell, cellIndex) =>
      [...maskedCell.matchAll(/[^A-Z]+/g)]
        .map(match => cells[cellIndex].slice(match.index, match.index + match[0].length))
        .map(trimPunctuation)
        .filter(Boolean)
        .join(' '),
    )
    .filter(Boolean);
}
