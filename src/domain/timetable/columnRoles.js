import { foldText } from './foldedText.js';
import { findZoneLabel, isVenueZone } from './timeZoneLabels.js';

/**
 * @typedef {object} Column
 * @property {string} role A key of `WORDS_BY_ROLE`; `endDate`; or `unknown`.
 * @property {import('./timeZoneLabels.js').ZoneLabel | null} zone
 * @property {boolean} isInHours
 */

// The first role with a word in the cell wins, so "End time" is an end and "Start date" a date.
const WORDS_BY_ROLE = {
  duration: 'duration length dur min mins minutes dauer lange duree durata duracion',
  date: 'date day weekday datum tag wochentag jour data giorno fecha dia',
  end: 'end ends finish to until stop ende bis fin fine alle termine hasta final endzeit',
  start: 'start starts begin from beginn von anfang debut inizio dalle inicio desde startzeit',
  time: 'time times when local zeit uhrzeit heure heures horaire horaires ora ore orario hora horario',
  location: 'location where place venue room ort lieu luogo lugar',
  note: 'note notes comment comments remarks info details bemerkung bemerkungen hinweis remarques notas',
  series:
    'series category class championship group serie klasse kategorie categorie championnat ' +
    'categoria campionato campeonato',
  title:
    'session sessions title name event activity subject description what item type programme ' +
    'programm programmpunkt veranstaltung bezeichnung titel seance epreuve activite titre ' +
    'sessione attivita evento descrizione titolo sesion actividad descripcion titulo',
};
const ROLE_WORDS = Object.entries(WORDS_BY_ROLE).map(([role, words]) => [role, words.split(' ')]);
const HEADER_WORDS = new Set([...ROLE_WORDS.flatMap(([, words]) => words), 'de', 'of', 'track']);
const TIME_ROLES = ['start', 'time'];

function splitWords(text) {
  return foldText(text.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[a-z]+/g) ?? [];
}

function readColumn(cell) {
  const words = splitWords(cell);
  const zone = findZoneLabel(cell);
  const roles = ROLE_WORDS.filter(([, roleWords]) => words.some(word => roleWords.includes(word)));
  const [role = zone ? 'time' : 'unknown', secondRole] = roles.map(([name]) => name);
  const combinedRole = { 'date end': 'endDate', 'end start': 'time', 'date time': 'time' };
  return {
    role: words.length > 4 ? 'unknown' : (combinedRole[`${role} ${secondRole}`] ?? role),
    zone,
    isInHours: words.some(word => /^(?:h|hrs?|hours|std|stunden)$/.test(word)),
  };
}

/** Keeps one start and one end column, in venue time where the table offers several zones. */
function removeRepeatedTimeColumns(columns, venueOffsets) {
  const selectColumn = roles => {
    const candidates = columns.filter(column => roles.includes(column.role));
    const venueColumns = candidates.filter(({ zone }) => isVenueZone(zone, venueOffsets));
    return venueColumns.find(({ zone }) => zone) ?? venueColumns[0] ?? candidates[0];
  };
  const [startColumn, endColumn] = [selectColumn(TIME_ROLES), selectColumn(['end'])];
  return columns.map(column => {
    if (column === startColumn) {
      return { ...column, role: 'start' };
    }
    const isRepeated = [...TIME_ROLES, 'end'].includes(column.role) && column !== endColumn;
    return isRepeated ? { ...column, role: 'ignored' } : column;
  });
}

/** @returns {Column[] | null} Null unless `cells` is a header row that names a time column. */
export function readHeaderColumns(cells, venueOffsets) {
  const hasTime = cells.some(cell => /\d[:.h]\d\d(?!\.)|\d ?[ap]m|^tb[acd]$/i.test(cell));
  if (hasTime || cells.length < 2) {
    return null;
  }
  const columns = cells.map(readColumn);
  const knownCount = columns.filter(({ role }) => role !== 'unknown').length;
  const hasTimeColumn = columns.some(({ role }) => TIME_ROLES.includes(role));
  return hasTimeColumn && knownCount >= 2 ? removeRepeatedTimeColumns(columns, venueOffsets) : null;
}

export function isHeaderWord(text) {
  return HEADER_WORDS.has(foldText(text));
}

/** A header row whose columns were lost, as in text copied from a PDF: "Start End Session". */
export function isHeaderText(text) {
  const words = splitWords(text);
  const headerWordCount = words.filter(word => HEADER_WORDS.has(word)).length;
  return headerWordCount >= 2 && headerWordCount >= 0.7 * words.length && !/\d/.test(text);
}
