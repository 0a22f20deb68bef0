import { buildAssetSearchIndex } from './assetSearch';
import { searchSymbols } from './searchSymbols';

test.each([
  ['dolar', 'Dólar estadounidense'],
  ['ドル', '米ドル'],
  ['달러', '미국 달러'],
  ['доллар', 'Доллар США'],
])('the query %s finds the name %s', (query, name) => {
  const index = buildAssetSearchIndex(['BTC', 'USD'], asset =>
    asset === 'USD' ? name : undefined,
  );

  expect(searchSymbols(index, query)).toEqual(['USD']);
});
