import { searchItems } from './textSearch';

const NAMES = ['Ukraine', 'UK', 'Côte d’Ivoire', 'Guinea-Bissau', 'ブラジル', 'Tuvalu', 'Peru'];

function searchNames(query: string) {
  return searchItems(NAMES, query, name => [name]);
}

test.each([
  ["cote d'ivoire", 'Côte d’Ivoire'],
  ['  GUINEA bissau ', 'Guinea-Bissau'],
  ['ぶらじる', 'ブラジル'],
  ['ﾌﾞﾗｼﾞﾙ', 'ブラジル'],
  ['Ｐｅｒú', 'Peru'],
])('matches %s as typed', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('ranks an exact match before a prefix', () => {
  expect(searchNames('uk')).toEqual(['UK', 'Ukraine']);
});

test('returns every item in order for an empty query', () => {
  expect(searchNames('')).toEqual(NAMES);
});
