import { guessSessionKind } from './sessionKind.js';

it.each([
  ['Free Practice 2', 'practice'],
  ['FP1', 'practice'],
  ['Warm-up', 'practice'],
  ['24h du Mans - Essais libres', 'practice'],
  ['Prove libere', 'practice'],
  ['Entrenamientos libres', 'practice'],
  ['Sprint Qualifying', 'qualifying'],
  ['2. Zeittraining', 'qualifying'],
  ['Essais qualificatifs', 'qualifying'],
  ['Hyperpole', 'qualifying'],
  ['Clasificación', 'qualifying'],
  ['Qualifying Race', 'race'],
  ['1. Wertungslauf', 'race'],
  ['Gara 2', 'race'],
  ['6 Hours of Spa', 'race'],
  ['British Open Race 1', 'race'],
  ['GT Open Qualifying', 'qualifying'],
  ['Race briefing', 'other'],
  ['Pit lane opens', 'other'],
  ['Technische Abnahme', 'other'],
  ['Racing school', 'other'],
])('guesses that %s is %s', (title, expected) => {
  expect(guessSessionKind(title)).toBe(expected);
});
