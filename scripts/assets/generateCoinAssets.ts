import { existsSync } from 'node:fs';
import path from 'node:path';
import { icons as brandedIconSet } from '@iconify-json/token-branded';
import sharp from 'sharp';
import coinNames from './coins.json';
import { writeGeneratedJson } from './writeGeneratedJson';

const WEB3_ICONS_DIRECTORY = path.join(require.resolve('@web3icons/core'), '../svgs');
const LOGO_SIZE_PX = 80;
const PALETTE_COLOR_COUNT = 16;
const VIEW_BOX_SIZE = 24;
const DEFAULT_BACKGROUND = '#FFFFFF';
/** Replaces a black brand background, which has no visible edge on the app's surfaces. */
const CHARCOAL_BACKGROUND = '#2B2F36';

/** The packages hold another project's logo, or none, under these tickers. Null means no logo. */
const ICON_PATH_OVERRIDES: Record<string, string | null> = {
  APE: null,
  APT: 'networks/background/aptos',
  ARB: 'networks/background/arbitrum-one',
  HYPE: 'networks/background/hyper-evm',
  INJ: 'networks/background/injective',
  RENDER: 'tokens/background/RNDR',
  STX: 'networks/background/stacks',
  TAO: null,
  TON: 'networks/background/ton',
};

/** Coins drawn as their white mark on this colour, because the packaged logo is illegible at 14 dp. */
const MONO_BACKGROUNDS: Record<string, string> = {
  DOGE: '#C2A633',
  ETH: '#627EEA',
  XRP: CHARCOAL_BACKGROUND,
};

/** Coins drawn as their coloured mark on this colour. */
const BRANDED_BACKGROUNDS: Record<string, string> = { SOL: CHARCOAL_BACKGROUND };

function wrapSvg(body: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${VIEW_BOX_SIZE}" height="${VIEW_BOX_SIZE}">${body}</svg>`;
}

function addBackground(mark: string, color: string): string {
  return wrapSvg(
    `<rect width="100%" height="100%" fill="${color}"/><g transform="translate(2.4 2.4) scale(0.8)">${mark}</g>`,
  );
}

/** Imports one subpath, because the package's index loads more than 5,000 modules. */
async function loadWeb3Icon(iconPath: string): Promise<string | undefined> {
  if (!existsSync(path.join(WEB3_ICONS_DIRECTORY, `${iconPath}.svg.js`))) {
    return undefined;
  }
  const iconModule: { default: string } = await import(`@web3icons/core/svgs/${iconPath}.svg.js`);
  return iconModule.default;
}

async function loadLogoSvg(coin: string): Promise<string | undefined> {
  const iconPath = ICON_PATH_OVERRIDES[coin];
  if (iconPath !== undefined) {
    return iconPath === null ? undefined : loadWeb3Icon(iconPath);
  }
  if (MONO_BACKGROUNDS[coin]) {
    const monoMark = await loadWeb3Icon(`tokens/mono/${coin}`);
    return monoMark && addBackground(monoMark, MONO_BACKGROUNDS[coin]);
  }
  const packagedLogo = await loadWeb3Icon(`tokens/background/${coin}`);
  if (packagedLogo && !BRANDED_BACKGROUNDS[coin]) {
    return packagedLogo;
  }
  const brandedMark = brandedIconSet.icons[coin.toLowerCase()]?.body;
  return brandedMark && addBackground(brandedMark, BRANDED_BACKGROUNDS[coin] ?? DEFAULT_BACKGROUND);
}

function rasterizeSvg(svg: string): sharp.Sharp {
  return sharp(Buffer.from(svg)).resize(LOGO_SIZE_PX, LOGO_SIZE_PX);
}

/** A coin that neither icon package has gets a name only, and the app draws a letter badge for it. */
export async function generateCoinAssets(): Promise<void> {
  const circleMask = await rasterizeSvg(wrapSvg('<circle cx="50%" cy="50%" r="50%"/>')).toBuffer();
  const logos: Record<string, string> = {};
  for (const coin of Object.keys(coinNames)) {
    const svg = await loadLogoSvg(coin);
    if (svg) {
      const png = await rasterizeSvg(svg)
        .composite([{ input: circleMask, blend: 'dest-in' }])
        .png({ palette: true, colors: PALETTE_COLOR_COUNT, dither: 0, compressionLevel: 9 })
        .toBuffer();
      logos[coin] = png.toString('base64');
    }
  }
  await writeGeneratedJson('coinLogos.json', logos);
  await writeGeneratedJson('coinNames.json', coinNames);
}
