import coinLogos from './generated/coinLogos.json';
import coinNames from './generated/coinNames.json';

const LOGOS_BY_COIN = new Map<string, string>(Object.entries(coinLogos));
const NAMES_BY_COIN = new Map<string, string>(Object.entries(coinNames));

/** Returns a round PNG as base64. Only the largest coins have one. */
export function findCoinLogo(coin: string): string | undefined {
  return LOGOS_BY_COIN.get(coin);
}

export function findCoinName(coin: string): string | undefined {
  return NAMES_BY_COIN.get(coin);
}

/** The coins of the name table, largest first. */
export const POPULAR_COINS = [...NAMES_BY_COIN.keys()];
