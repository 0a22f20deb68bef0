type NumberSeparators = { group: string; decimal: string };

const separatorsByLocale = new Map<string, NumberSeparators>();

/** Cached, because each Intl call on Hermes crosses into Java. */
export function getNumberSeparators(locale: string): NumberSeparators {
  const cachedSeparators = separatorsByLocale.get(locale);
  if (cachedSeparators) {
    return cachedSeparators;
  }
  const parts = new Intl.NumberFormat(locale).formatToParts(1234567.5);
  const separators = {
    group: parts.find(part => part.type === 'group')?.value ?? ',',
    decimal: parts.find(part => part.type === 'decimal')?.value ?? '.',
  };
  separatorsByLocale.set(locale, separators);
  return separators;
}
