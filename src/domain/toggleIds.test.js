import { toggleIds } from './toggleIds.js';

it('selects the rest of a partly selected group', () => {
  expect(toggleIds(['ada', 'cy'], ['ada', 'ben'])).toEqual(['ada', 'cy', 'ben']);
});

it('deselects a fully selected group', () => {
  expect(toggleIds(['ada', 'ben', 'cy'], ['ada', 'ben'])).toEqual(['cy']);
});
