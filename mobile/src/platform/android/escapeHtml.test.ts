import { escapeHtml } from './escapeHtml';

test.each([
  ['BTC/USDT is above 70,000', 'BTC/USDT is above 70,000'],
  ['<b>ABC</b> is listed', '&lt;b&gt;ABC&lt;/b&gt; is listed'],
  ['A&B &lt;', 'A&amp;B &amp;lt;'],
  ['Crossed at 14:32\nNow 70,050', 'Crossed at 14:32<br>Now 70,050'],
])('escapes %j as %j', (text, expected) => {
  expect(escapeHtml(text)).toBe(expected);
});
