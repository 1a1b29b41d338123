import { foldText } from './foldedText.js';

function createWordPattern(source) {
  return new RegExp(`(?:^|[^a-z])(?:${source})(?![a-z])`);
}

// The first match wins: "Race briefing" is no race, and "Zeittraining" is no practice.
const KIND_PATTERNS = [
  [
    'other',
    createWordPattern(
      '[a-z]*(?:briefing|besprechung|abnahme|aufstellung|ehrung)|scrutineering|checks?|pesage|' +
        'verific[a-z]*|verifiche|podium|podio|parade|walk|press|conference|autographs?|opens|' +
        'closes?|grid|grille|griglia|parrilla|meeting|sign(?:ing)?[ -]on|pit ?stop|formation|lunch',
    ),
  ],
  ['race', createWordPattern('qualifying race|qualifikationsrennen|course qualificative')],
  [
    'qualifying',
    createWordPattern(
      'qual[iy][a-z]*|q[1-4]|sq[1-3]|zeittraining|zeitfahren|(?:hyper|super) ?pole|shootout|' +
        'clasific[a-z]*|calific[a-z]*|[a-z]*ronometr[a-z]*|prove ufficiali',
    ),
  ],
  [
    'practice',
    createWordPattern(
      'practi[cs]e|fp\\d?|el\\d|pl\\d|[a-z]*training|test(?:s|ing|fahrten)?|warm[ -]?up|' +
        'shakedown|essais?|prove|libere|libres?|entrenamientos?|practicas?|einstellfahrten',
    ),
  ],
  [
    'race',
    createWordPattern(
      'race|[a-z]*rennen|[a-z]*lauf|course|gara|corsa|carrera|sprint|heat|finale?|manche|manga|' +
        'grand prix|gran premio|depart|green flag|\\d+ ?(?:h|hours?|heures|stunden|ore|horas)',
    ),
  ],
];

/** @returns {'practice' | 'qualifying' | 'race' | 'other'} */
export function guessSessionKind(title) {
  const foldedTitle = foldText(title);
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(foldedTitle))?.[0] ?? 'other';
}
