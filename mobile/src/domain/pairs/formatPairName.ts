export function formatPairName({ base, quote }: { base: string; quote: string }): string {
  return `${base}/${quote}`;
}
