import sharp from 'sharp';

export type Thumbnail = { motif: 'candles' | 'bars' | 'coins' | 'network'; hue: number };

type Palette = { light: string; accent: string; shade: string; background: string };

const WIDTH = 960;
const HEIGHT = 540;

function drawCandles({ light, accent }: Palette): string {
  const levels = [400, 350, 380, 310, 260, 300, 340, 270, 210, 245, 180, 215, 140];
  const candles = levels.slice(1).map((closeY, index) => {
    const openY = levels[index] ?? closeY;
    const x = 95 + index * 70;
    const top = Math.min(openY, closeY);
    const height = Math.abs(openY - closeY);
    return `<g fill="${closeY < openY ? light : accent}">
      <rect x="${x - 2}" y="${top - 28}" width="4" height="${height + 56}" rx="2"/>
      <rect x="${x - 19}" y="${top}" width="38" height="${height}" rx="6"/></g>`;
  });
  return candles.join('');
}

function drawBars({ light, accent }: Palette): string {
  const heights = [90, 140, 120, 210, 280, 400, 310, 220, 160];
  const bars = heights.map(
    (height, index) =>
      `<rect x="${88 + index * 90}" y="${480 - height}" width="64" height="${height}" rx="12"
        fill="${height === Math.max(...heights) ? light : accent}"/>`,
  );
  return bars.join('');
}

function drawCoins({ light, accent, shade }: Palette): string {
  const stacks = [3, 5, 8].flatMap((coinCount, stackIndex) =>
    Array.from({ length: coinCount }, (_item, coinIndex) => {
      const x = 270 + stackIndex * 210;
      const y = 400 - coinIndex * 38;
      return `<g stroke="${shade}" stroke-width="4">
        <path d="M${x - 90} ${y}v28a90 32 0 0 0 180 0v-28z" fill="${accent}"/>
        <ellipse cx="${x}" cy="${y}" rx="90" ry="32" fill="${light}"/></g>`;
    }),
  );
  return stacks.join('');
}

function drawNetwork({ light, accent }: Palette): string {
  const nodeCount = 10;
  const nodes = Array.from({ length: nodeCount }, (_item, index) => {
    const angle = (2 * Math.PI * index) / nodeCount + 0.3;
    const distance = index % 2 === 0 ? 210 : 140;
    const x = WIDTH / 2 + 1.7 * distance * Math.cos(angle);
    const y = HEIGHT / 2 + distance * Math.sin(angle);
    return `<path d="M${WIDTH / 2} ${HEIGHT / 2}L${x} ${y}" stroke="${accent}" stroke-width="4"/>
      <circle cx="${x}" cy="${y}" r="${distance / 8}" fill="${accent}"/>`;
  });
  return `${nodes.join('')}<circle cx="${WIDTH / 2}" cy="${HEIGHT / 2}" r="64" fill="${light}"/>`;
}

const MOTIF_RENDERERS = {
  candles: drawCandles,
  bars: drawBars,
  coins: drawCoins,
  network: drawNetwork,
};

/** Returns a PNG, because Android's Image component cannot decode SVG. */
export function renderThumbnail({ motif, hue }: Thumbnail): Promise<Buffer> {
  const palette: Palette = {
    light: `hsl(${hue}, 90%, 72%)`,
    accent: `hsl(${hue}, 55%, 48%)`,
    shade: `hsl(${hue}, 50%, 24%)`,
    background: `hsl(${hue}, 45%, 9%)`,
  };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <radialGradient id="backdrop" cx="0.7" cy="0.2" r="0.9">
      <stop stop-color="${palette.shade}"/><stop offset="1" stop-color="${palette.background}"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#backdrop)"/>${MOTIF_RENDERERS[motif](palette)}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
