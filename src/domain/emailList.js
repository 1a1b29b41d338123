// Reads addresses as people paste them: from a mail header, a spreadsheet or a chat message.

const TOKEN_PATTERN = /"[^"]*"|<[^<>]*>|\([^()]*\)|,|[^\s,<>()"]+/g;
const DOMAIN_PATTERN = /\w\.[a-z]{2}/i;

/** True for an address and for a mistyped one, such as `jo.example.com`, but not for a name. */
function isAddressLike(text) {
  return text.includes('@') || DOMAIN_PATTERN.test(text);
}

function isBracketedAddress(token) {
  return token.startsWith('<') || (token.startsWith('(') && token.includes('@'));
}

function stripDelimiters(token) {
  return token
    .replace(/^[<(["']/, '')
    .replace(/[>)\]"'.]{1,2}$/, '')
    .trim()
    .replace(/^mailto:/i, '');
}

/** In a spreadsheet row that has an address, the other cells are names and job titles. */
function removeOtherCells(line) {
  return line.includes('@') ? line.split('\t').filter(isAddressLike).join(',') : line;
}

function splitLine(line) {
  const entries = [];
  // Words without an address: a display name if a bracketed address follows, else a bad entry.
  let pendingWords = [];
  let hasPendingAddress = false;
  const flushWords = () => {
    entries.push(pendingWords.join(' '));
    pendingWords = [];
    hasPendingAddress = false;
  };

  for (const token of line.match(TOKEN_PATTERN) ?? []) {
    if (isBracketedAddress(token)) {
      pendingWords = [stripDelimiters(token)];
      flushWords();
    } else if (token.includes('@')) {
      flushWords();
      entries.push(stripDelimiters(token));
    } else if (token !== ',') {
      pendingWords.push(token);
      hasPendingAddress ||= isAddressLike(token);
    } else if (hasPendingAddress) {
      // Any other comma can be part of a name, as in `Okafor, Jo <jo@example.com>`.
      flushWords();
    }
  }
  flushWords();
  return entries.filter(Boolean);
}

/**
 * Splits `text` into distinct entries without display names. Entries are not validated, and text
 * that is neither an address nor its display name stays an entry, so that it can be reported.
 *
 * @returns {string[]} Addresses are in lower case.
 */
export function splitEmailList(text) {
  const entries = text
    .split(/[\r\n;|]/)
    .flatMap(line => splitLine(removeOtherCells(line)))
    .map(entry => (entry.includes('@') ? entry.toLowerCase() : entry));
  return [...new Set(entries)];
}
