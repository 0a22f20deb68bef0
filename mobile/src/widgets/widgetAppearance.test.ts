import {
  buildSampleWidget,
  buildWidgetPrice,
  findTextColor,
  findTextCommand,
} from '../../../test/fixtures/widgets';

test.each([
  ['#000000', '#F4F7F8'],
  ['#FFFFFF', '#050505'],
])('draws the price on %s in %s', (bgColor, expectedColor) => {
  expect(
    findTextColor(buildSampleWidget('standard', { appearance: { bgColor } }), '69,412.50'),
  ).toBe(expectedColor);
});

test.each([
  [{ opacity: 49 }, '#000000'],
  [{ opacity: 0, bgColor: '#FFFFFF' }, '#FFFFFF'],
  [{ opacity: 50 }, undefined],
])('gives text on %j the shadow colour %s', (appearance, expectedColor) => {
  expect(
    findTextCommand(buildSampleWidget('standard', { appearance }), '69,412.50').glow?.color,
  ).toBe(expectedColor);
});

test('draws a photo between the background colour and a scrim', () => {
  const { commands } = buildSampleWidget('standard', {
    appearance: { photoFileName: 'photo.jpg' },
  });

  expect(commands.slice(0, 3)).toMatchObject([
    { fill: { color: '#14161B' } },
    { source: { kind: 'photo', fileName: 'photo.jpg' } },
    { fill: { color: '#000000', opacity: 0.6 } },
  ]);
});

test.each([
  [2.14, false, '#19C37D'],
  [-2.14, false, '#F05A5A'],
  [2.14, true, '#8F9EA3'],
])(
  'fills the badge of a %d%% change over a photo (hasFetchFailed: %s) with %s',
  (change24hPct, hasFetchFailed, expectedColor) => {
    const { commands } = buildSampleWidget('compact', {
      appearance: { photoFileName: 'photo.jpg' },
      data: { prices: [buildWidgetPrice({ change24hPct }, { hasFetchFailed })] },
    });

    expect(commands.find(command => command.height === 19).fill).toMatchObject({
      color: expectedColor,
      opacity: 1,
    });
  },
);

test('draws no shadow under the dark text of a badge', () => {
  const displayList = buildSampleWidget('standard', { appearance: { opacity: 0 } });

  expect(findTextCommand(displayList, '+2.14%').glow).toBeUndefined();
});

test('leaves two sigmas between a glowing border and the edge', () => {
  const { commands } = buildSampleWidget('standard', {
    appearance: { neonGlow: true, borderWidth: 2 },
  });

  expect(commands.find(command => command.glow)).toMatchObject({
    x: 8,
    width: 154,
    stroke: { width: 2 },
    glow: { sigma: 3.5 },
  });
});
