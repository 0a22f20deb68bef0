import { getWebHostname } from './getWebHostname';

test.each([
  ['https://www.news.example/story?id=1', 'news.example'],
  ['HTTP://News.Example:8080', 'news.example'],
  ['https://bank.example@news.example/story', 'news.example'],
  ['https://news.example\\@bank.example', 'news.example'],
  ['https://news.example/@author', 'news.example'],
  ['file:///story.html', null],
  ['intent://story#Intent;end', null],
  ['about:blank', null],
  ['https://', null],
])('getWebHostname(%j) is %j', (url, expected) => {
  expect(getWebHostname(url)).toBe(expected);
});
