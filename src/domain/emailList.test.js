import { splitEmailList } from './emailList.js';

it.each([
  ['commas', 'jo@example.com,mia@example.com'],
  ['semicolons', 'jo@example.com; mia@example.com;'],
  ['spaces', ' jo@example.com   mia@example.com '],
  ['line breaks', 'jo@example.com\r\n\r\nmia@example.com\n'],
  ['tabs', 'jo@example.com\tmia@example.com'],
  ['mixed case and a duplicate', 'Jo@Example.com mia@example.com JO@EXAMPLE.COM'],
  ['display names', 'Jo Okafor <jo@example.com>, Mia <mia@example.com>'],
  ['quoted names with commas', '"Okafor, Jo" <jo@example.com>, "M. F." <mia@example.com>'],
  ['unquoted names with commas', 'Okafor, Jo <jo@example.com>; Ferrante, Mia <mia@example.com>'],
  ['a note in a name', 'Jo (tyres) <jo@example.com>, Mia (mia@example.com)'],
  ['spreadsheet rows', 'Jo Okafor\tjo@example.com\tTyres\nMia\tmia@example.com\tChef'],
  ['quoted cells', '"jo@example.com","mia@example.com"'],
  ['links and a full stop', 'mailto:jo@example.com, mia@example.com.'],
])('reads two addresses from text with %s', (_, text) => {
  expect(splitEmailList(text)).toEqual(['jo@example.com', 'mia@example.com']);
});

it('keeps an apostrophe and a plus sign inside an address', () => {
  expect(splitEmailList("pat.o'neill+gt@example.com")).toEqual(["pat.o'neill+gt@example.com"]);
});

it.each([
  ['jo@example.com, Mia Ferrante', ['jo@example.com', 'Mia Ferrante']],
  ['jo okafor@example.com', ['jo', 'okafor@example.com']],
  ['mia.example.com, Jo <jo@example.com>', ['mia.example.com', 'jo@example.com']],
  ['Jo <jo.example.com>', ['jo.example.com']],
])('keeps the text that is not an address in "%s"', (text, expectedEntries) => {
  expect(splitEmailList(text)).toEqual(expectedEntries);
});

it('finds no entry in separators alone', () => {
  expect(splitEmailList(' ,;\n')).toEqual([]);
});
