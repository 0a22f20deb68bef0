import {
  findCaptures,
  findKotlinFunction,
  findWhenBranches,
  readAllKotlin,
} from './androidSources';
import { describeDeclaredFields, listDeclaredLiterals } from './typeDeclarations';

const JSON_TYPES_BY_ACCESSOR: Record<string, string> = {
  getBoolean: 'boolean',
  getDouble: 'number',
  getFloat: 'number',
  getInt: 'number',
  getJSONObject: 'object',
  getLong: 'number',
  getObjectList: 'array',
  getString: 'string',
  optJSONObject: 'optional object',
  optTime: 'optional number',
};

const kotlinSource = readAllKotlin();

function describeOwnFields(parserName: string): string[] {
  const body = findKotlinFunction(kotlinSource, parserName);
  return [...body.matchAll(/json\.(\w+)\("(\w+)"\)/g)].map(
    ([, accessor = '', name]) => `${name}: ${JSON_TYPES_BY_ACCESSOR[accessor]}`,
  );
}

/** Includes the fields read by the functions to which `parserName` passes its own `json`. */
function describeParsedFields(parserName: string): string[] {
  const body = findKotlinFunction(kotlinSource, parserName);
  const delegates = findCaptures(body, /(parse\w+)\(json[,)]/g);
  const fields = [...describeOwnFields(parserName), ...delegates.flatMap(describeParsedFields)];
  return [...new Set(fields)].sort();
}

test.each([
  ['WidgetRecord', 'parseWidgetRecord'],
  ['DisplayList', 'parseDisplayList'],
  ['AccessibilityLabel', 'parseLabel'],
  ['Fill', 'parseFill'],
  ['GradientStop', 'parseGradientStop'],
  ['Stroke', 'parseStroke'],
  ['Glow', 'parseGlow'],
  ['ImageSource', 'parseImageSource'],
  ['TapAction', 'parseTapAction'],
  ['RefreshSchedule', 'parseRefreshSchedule'],
  ['RefreshSchedule.notificationText', 'parseNotificationText'],
  ['TimeInterval', 'parseTimeInterval'],
])('the fields of %s are those that %s reads', (typePath, parserName) => {
  expect(describeParsedFields(parserName)).toEqual(describeDeclaredFields(typePath));
});

test.each(['RectCommand', 'PathCommand', 'TextCommand', 'ImageCommand'])(
  'Kotlin reads the fields of %s',
  typeName => {
    const parsedFields = [
      ...describeOwnFields('parseDrawCommand'),
      ...describeOwnFields('parseTimed'),
      ...describeParsedFields(`parse${typeName}`),
    ];

    expect(parsedFields.sort()).toEqual(describeDeclaredFields(typeName));
  },
);

test.each([
  ['DrawCommand.type', 'parseDrawCommand'],
  ['Fill.kind', 'parseFill'],
  ['ImageSource.kind', 'parseImageSource'],
  ['TapAction.kind', 'parseTapAction'],
])('each value of %s has a branch in %s', (typePath, parserName) => {
  const branches = findWhenBranches(findKotlinFunction(kotlinSource, parserName));

  expect(branches).toEqual(listDeclaredLiterals(typePath));
});

test.each([
  ['TapTarget', 'TapTarget'],
  ['TextCommand.align', 'TextAlign'],
])('the values of %s are the entries of the Kotlin enum %s', (typePath, enumName) => {
  const [body = ''] = findCaptures(
    kotlinSource,
    new RegExp(`enum class ${enumName} {(.+?)}`, 'gs'),
  );

  expect(findCaptures(body.toLowerCase(), /(\w+)/g)).toEqual(listDeclaredLiterals(typePath));
});

test('Kotlin compares mode with one of its declared values', () => {
  const [comparedValue] = findCaptures(kotlinSource, /getString\("mode"\) == "(\w+)"/g);

  expect(listDeclaredLiterals('RefreshSchedule.mode')).toContain(comparedValue);
});
