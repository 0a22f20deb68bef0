export const APP_NAME = 'Goldwick';

export const DEFAULT_WATCHLIST_COINS = ['BTC', 'ETH', 'SOL', 'XRP', 'DOGE'];
