// Every publication, event and figure here is fictional.
import type { Thumbnail } from './renderThumbnail';

export type SampleArticle = {
  slug: string;
  title: string;
  ageMinutes: number;
  thumbnail: Thumbnail | null;
  paragraphs: string[];
};

export type SamplePublication = {
  slug: string;
  name: string;
  language: string;
  articles: SampleArticle[];
};

export const SAMPLE_PUBLICATIONS: SamplePublication[] = [
  {
    slug: 'ledger-lantern',
    name: 'Ledger Lantern',
    language: 'en',
    articles: [
      {
        slug: 'bitcoin-range',
        title: 'Bitcoin holds its range as weekend volume climbs to a three-month high',
        ageMinutes: 18,
        thumbnail: { motif: 'candles', hue: 40 },
        paragraphs: [
          'Bitcoin spent a fifth day inside the same narrow band, even as spot volume rose to its highest weekend level in three months.',
          'Desks describe patient buyers under the range and equally patient sellers above it. Quiet stretches of this length have tended to end abruptly, though they say little about the direction.',
        ],
      },
      {
        slug: 'rollup-fees',
        title: 'Rollup fees fall again after Ethereum raises its data limit',
        ageMinutes: 95,
        thumbnail: { motif: 'network', hue: 245 },
        paragraphs: [
          'A token swap on the largest rollups now costs less than a cent, after validators agreed to carry more data in each block.',
          'Developers expect the spare capacity to fill within months, as it did after the last two increases.',
        ],
      },
      {
        slug: 'cold-storage',
        title: 'Five questions to ask before you move coins to cold storage',
        ageMinutes: 340,
        thumbnail: null,
        paragraphs: [
          'Who else can find the backup? Would it survive a flood? Have you restored from it once? Does your family know it exists? Did you send a small amount first?',
          'Most lost coins are misplaced rather than stolen, so the dull questions matter most.',
        ],
      },
      {
        slug: 'miners-heat',
        title:
          'Miners in the far north now earn more from heating greenhouses than from transaction fees, a survey of forty sites finds',
        ageMinutes: 1620,
        thumbnail: { motif: 'bars', hue: 12 },
        paragraphs: [
          'Waste heat has become a second business for small mining sites, which pipe it to greenhouses, pools and timber kilns.',
          'The income is modest but steady, and it arrives in winter, when power costs the most.',
        ],
      },
    ],
  },
  {
    slug: 'morning-candle',
    name: 'The Morning Candle',
    language: 'en',
    articles: [
      {
        slug: 'stablecoin-supply',
        title: 'Stablecoin supply grows for a ninth straight week',
        ageMinutes: 47,
        thumbnail: { motif: 'coins', hue: 160 },
        paragraphs: [
          'Dollar tokens in circulation rose again last week, extending the longest run of growth in two years.',
          'Less of the new supply sits on exchanges than in earlier runs, which points to payments rather than trading.',
        ],
      },
      {
        slug: 'options-expiry',
        title: 'Options traders brace for the largest expiry of the quarter',
        ageMinutes: 210,
        thumbnail: { motif: 'bars', hue: 205 },
        paragraphs: [
          'About a third of open contracts expire on Friday, most of them calls struck just above the current price.',
          'Dealers who hedge those positions tend to damp small moves until the contracts settle.',
        ],
      },
      {
        slug: 'reading-wicks',
        title: 'What a long wick does and doesn’t tell you',
        ageMinutes: 760,
        thumbnail: { motif: 'candles', hue: 325 },
        paragraphs: [
          'A wick records that the price went somewhere and did not stay. It does not record how much traded there.',
          'Compare the same minute on a second exchange before you read anything into it.',
        ],
      },
    ],
  },
  {
    slug: 'hashrate-harbor',
    name: 'Hashrate Harbor',
    language: 'en',
    articles: [
      {
        slug: 'validator-client',
        title: 'Solana’s second validator client passes a quarter of all stake',
        ageMinutes: 150,
        thumbnail: { motif: 'network', hue: 180 },
        paragraphs: [
          'More than a quarter of staked SOL now runs on independently written software.',
          'At one third, a fault in the original client could no longer confirm a bad block by itself.',
        ],
      },
      {
        slug: 'reserve-reports',
        title: 'Exchanges agree on a common format for reserve reports',
        ageMinutes: 520,
        thumbnail: { motif: 'coins', hue: 275 },
        paragraphs: [
          'A working group has published one layout for listing assets and liabilities, so that reports can be compared line by line.',
          'Auditors welcomed it, and noted that a snapshot still says nothing about the day after.',
        ],
      },
      {
        slug: 'week-ahead',
        title: 'The week ahead: token unlocks & a rate decision',
        ageMinutes: 3100,
        thumbnail: null,
        paragraphs: [
          'Three large vesting schedules release tokens on Tuesday, and a rate decision follows on Wednesday.',
          'Expect thin order books in the hour around the announcement.',
        ],
      },
    ],
  },
  {
    slug: 'kettenkurier',
    name: 'Kettenkurier',
    language: 'de',
    articles: [
      {
        slug: 'bitcoin-seitwaerts',
        title: 'Bitcoin läuft seitwärts, während das Handelsvolumen kräftig steigt',
        ageMinutes: 25,
        thumbnail: { motif: 'candles', hue: 40 },
        paragraphs: [
          'Den fünften Tag in Folge bewegt sich der Kurs kaum, obwohl so viel gehandelt wird wie seit drei Monaten nicht.',
        ],
      },
      {
        slug: 'gebuehren',
        title: 'Transaktionsgebühren fallen auf den niedrigsten Stand des Jahres',
        ageMinutes: 180,
        thumbnail: { motif: 'network', hue: 245 },
        paragraphs: ['Größere Datenblöcke drücken die Kosten einer Überweisung unter einen Cent.'],
      },
      {
        slug: 'verwahrung',
        title: 'Selbstverwahrung: So prüfen Sie Ihre Sicherungskopie',
        ageMinutes: 900,
        thumbnail: null,
        paragraphs: [
          'Stellen Sie die Wallet einmal probeweise wieder her, bevor Sie größere Beträge übertragen.',
        ],
      },
    ],
  },
  {
    slug: 'rousoku-tsushin',
    name: 'ろうそく通信',
    language: 'ja',
    articles: [
      {
        slug: 'bitcoin-momiai',
        title: 'ビットコインはもみ合い、週末の出来高は3か月ぶりの高水準',
        ageMinutes: 32,
        thumbnail: { motif: 'candles', hue: 40 },
        paragraphs: ['価格は5日連続で狭い範囲にとどまったが、現物の出来高は大きく増えた。'],
      },
      {
        slug: 'stablecoin-zouka',
        title: 'ステーブルコインの発行残高、9週連続で増加',
        ageMinutes: 240,
        thumbnail: { motif: 'coins', hue: 160 },
        paragraphs: ['増加分の多くは取引所の外にあり、決済での利用が広がっているとみられる。'],
      },
      {
        slug: 'hokan',
        title: 'コールドウォレットに移す前に確認したいこと',
        ageMinutes: 1100,
        thumbnail: null,
        paragraphs: ['まず少額を送り、バックアップから復元できることを確かめておきたい。'],
      },
    ],
  },
  {
    slug: 'candle-herald',
    name: 'Вестник свечей',
    language: 'ru',
    articles: [
      {
        slug: 'bitcoin-range-ru',
        title: 'Биткоин держится в диапазоне, а объём торгов вырос до максимума за три месяца',
        ageMinutes: 28,
        thumbnail: { motif: 'candles', hue: 40 },
        paragraphs: ['Цена пятый день почти не меняется, хотя спотовый объём заметно вырос.'],
      },
      {
        slug: 'stablecoin-supply-ru',
        title: 'Предложение стейблкоинов растёт девятую неделю подряд',
        ageMinutes: 210,
        thumbnail: { motif: 'coins', hue: 160 },
        paragraphs: ['Большая часть новых монет хранится вне бирж и используется для платежей.'],
      },
    ],
  },
];
