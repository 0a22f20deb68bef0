import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { FeGaussianBlur, Filter, Image, LinearGradient, Text } from 'react-native-svg';
import { buildSampleWidget, SAMPLE_TIME } from '../../../../test/fixtures/widgets';
import DisplayListView from './DisplayListView';

const NEXT_DAY = new Date(2027, 0, 10, 8).getTime();

test('draws only the commands that are visible at now', () => {
  render(
    <DisplayListView
      displayList={buildSampleWidget('glass', { appearance: { opacity: 100 } })}
      now={NEXT_DAY}
    />,
  );

  expect(screen.UNSAFE_getAllByType(Text).map(text => text.props.children)).toEqual([
    'BTC',
    '/USDT',
    '69,412.50',
    '+2.14%',
    'Binance',
    'Jan 9, 14:32',
  ]);
});

test('is an image with the accessibility label that is visible at now', () => {
  render(<DisplayListView displayList={buildSampleWidget('compact')} now={NEXT_DAY} />);

  expect(screen.getByRole('img', { name: /Stale since Jan 9, 14:32/ })).toBeOnTheScreen();
});

test('gives two views different gradient ids', () => {
  const view = <DisplayListView displayList={buildSampleWidget('glass')} now={SAMPLE_TIME} />;

  render(
    <>
      {view}
      {view}
    </>,
  );

  expect(
    new Set(screen.UNSAFE_getAllByType(LinearGradient).map(gradient => gradient.props.id)).size,
  ).toBe(2);
});

test('blurs all text shadows with one filter per sigma', () => {
  render(
    <DisplayListView
      displayList={buildSampleWidget('topVolume', { appearance: { opacity: 0 } })}
      now={SAMPLE_TIME}
    />,
  );

  expect(screen.UNSAFE_getAllByType(Filter)).toHaveLength(2);
});

test('converts the sigma of a glow to bitmap pixels', () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(4);
  const displayList = buildSampleWidget('standard', { appearance: { neonGlow: true } });

  render(<DisplayListView displayList={displayList} now={SAMPLE_TIME} scale={0.5} />);

  expect(screen.UNSAFE_getAllByType(FeGaussianBlur)[0].props.stdDeviation).toBe(8.75);
});

test('resolves a photo through getPhotoUri', () => {
  const displayList = buildSampleWidget('wallet', { appearance: { photoFileName: 'photo.jpg' } });

  render(
    <DisplayListView
      displayList={displayList}
      now={SAMPLE_TIME}
      getPhotoUri={fileName => `file:///${fileName}`}
    />,
  );

  expect(screen.UNSAFE_getByType(Image).props.href).toEqual({ uri: 'file:///photo.jpg' });
});
