import { getWidgetStates } from '../../dev/preview/widgetSheet/widgetStates';
import { LANGUAGES } from '../../mobile/src/domain/settings';
import { WIDGET_STYLES } from '../../mobile/src/domain/widgetConfig';
import { createLocalization } from '../../mobile/src/i18n/localization';
import { buildSampleWidget } from '../fixtures/widgets';

function listEllipsizedTexts(language, style, overrides) {
  const localization = createLocalization(language, { languageTags: [], uses24HourClock: true });
  const { commands } = buildSampleWidget(style, {
    ...overrides,
    data: { ...overrides.data, localization },
  });
  return commands.flatMap(({ text }) => (text?.endsWith('…') ? [`${style}: ${text}`] : []));
}

// The other states have a long custom title or coin name, which is ellipsized in every language.
const statesThatFitInEnglish = WIDGET_STYLES.flatMap(style =>
  Object.values(getWidgetStates(style)).map(overrides => ({ style, overrides })),
).filter(({ style, overrides }) => listEllipsizedTexts('en', style, overrides).length === 0);

test.each(LANGUAGES.filter(language => language !== 'en'))(
  'widgets of the default size ellipsize no text in %s',
  language => {
    const ellipsizedTexts = statesThatFitInEnglish.flatMap(({ style, overrides }) =>
      listEllipsizedTexts(language, style, overrides),
    );

    expect(ellipsizedTexts).toEqual([]);
  },
);
