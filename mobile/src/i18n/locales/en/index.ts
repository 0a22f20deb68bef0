import common from './common.json';
import pairPicker from './pairPicker.json';
import market from './market.json';
import alerts from './alerts.json';
import refresh from './refresh.json';
import widget from './widget.json';
import configurator from './configurator.json';
import charts from './charts.json';
import listings from './listings.json';
import portfolio from './portfolio.json';
import calculator from './calculator.json';
import news from './news.json';
import settings from './settings.json';
import backup from './backup.json';

export default {
  common,
  pairPicker,
  market,
  alerts,
  refresh,
  widget,
  configurator,
  charts,
  listings,
  portfolio,
  calculator,
  news,
  settings,
  backup,
};
