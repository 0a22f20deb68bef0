import { LANGUAGES } from '../../../mobile/src/domain/settings';
import { loadConfig } from './loadConfig';

const DATABASE_URL = 'postgres://app@database.example/goldwick';

test('needs only DATABASE_URL', () => {
  expect(loadConfig({ DATABASE_URL })).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    logLevel: 'info',
    trustedProxies: [],
  });
});

test('has default feeds for every language of the app', () => {
  const { newsFeeds } = loadConfig({ DATABASE_URL });

  expect(new Set(newsFeeds.map(feed => feed.language))).toEqual(new Set(LANGUAGES));
});

test('splits TRUSTED_PROXIES at commas', () => {
  const config = loadConfig({ DATABASE_URL, TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8' });

  expect(config.trustedProxies).toEqual(['127.0.0.1', '10.0.0.0/8']);
});

test.each([
  ['DATABASE_URL', 'mysql://database.example/goldwick'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'verbose'],
  ['TRUSTED_PROXIES', 'all'],
  ['OKX_BASE_URL', 'okx.example'],
  ['NEWS_FEEDS_PATH', __filename],
])('names %s when its value is invalid', (name, value) => {
  expect(() => loadConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});
