import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import svgpath from 'svgpath';
import { palette } from '../mobile/src/theme';
import { BRAND_MARK_PATHS, BRAND_MARK_SIZE } from '../mobile/src/theme/brandMark';

const RESOURCE_DIRECTORY = path.resolve(__dirname, '../mobile/android/app/src/main/res');

/** Lengths are in dp. Launchers show the middle 72 dp of an adaptive icon's 108. */
const VECTOR_DRAWABLES = [
  { name: 'ic_launcher_foreground', canvasSize: 108, markSize: 50, color: palette.accent },
  { name: 'splash_icon', canvasSize: 288, markSize: 96, color: palette.accent },
  { name: 'brand_mark', canvasSize: 24, markSize: 24, color: palette.accent },
  { name: 'ic_notification', canvasSize: 24, markSize: 22, color: '#FFFFFF' },
];

const LEGACY_ICON_SIZES_PX = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const TV_BANNER_WIDTHS_PX = { xhdpi: 320, xxxhdpi: 640 };

/** "Goldwick" as strokes on the baseline y = 0, so that the banner needs no installed font. */
const WORDMARK_PATH = [
  'M23.2 -23.3A13.5 13.5 0 1 0 27.4 -13H16',
  'M35.5 -9.5a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0 -19 0',
  'M63.5 -28V0',
  'M72.5 -9.5a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0 -19 0M91.5 -28V0',
  'M100 -19L106.5 0L113.5 -18L120.5 0L127 -19',
  'M135.5 -19V0M135.5 -28v0.1',
  'M160.7 -16.2A9.5 9.5 0 1 0 160.7 -2.8',
  'M169.5 -28V0M183 -19L170 -7.5M175 -11.5L184 0',
].join('');

function getMarkPath(centerX: number, centerY: number, markSize: number): string {
  return svgpath(BRAND_MARK_PATHS.join(''))
    .scale(markSize / BRAND_MARK_SIZE)
    .translate(centerX - markSize / 2, centerY - markSize / 2)
    .round(2)
    .toString();
}

function buildVectorDrawable(canvasSize: number, markSize: number, color: string): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from theme/brandMark.ts by npm run generate. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasSize}dp"
    android:height="${canvasSize}dp"
    android:viewportWidth="${canvasSize}"
    android:viewportHeight="${canvasSize}">
    <path
        android:fillColor="${color}"
        android:pathData="${getMarkPath(canvasSize / 2, canvasSize / 2, markSize)}" />
</vector>
`;
}

/** The launcher icon of Android 7, which has no adaptive icons. */
function buildLegacyIconSvg(sizePx: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 48 48">
<circle cx="24" cy="24" r="22" fill="${palette.surface}" stroke="${palette.border}" stroke-width="0.5"/>
<path d="${getMarkPath(24, 24, 30)}" fill="${palette.accent}"/></svg>`;
}

function buildTvBannerSvg(widthPx: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${(widthPx * 9) / 16}" viewBox="0 0 320 180">
<rect width="320" height="180" fill="${palette.surface}"/>
<path d="${getMarkPath(56, 88, 84)}" fill="${palette.accent}"/>
<path d="${WORDMARK_PATH}" transform="translate(93 106)" fill="none" stroke="${palette.textPrimary}"
 stroke-width="4.6" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}

function renderPng(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toBuffer();
}

async function writeResource(relativePath: string, content: string | Buffer): Promise<void> {
  const filePath = path.join(RESOURCE_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

/** Writes Android's launcher, splash and notification icons and its TV banner. */
export async function generateBrandAssets(): Promise<void> {
  for (const { name, canvasSize, markSize, color } of VECTOR_DRAWABLES) {
    await writeResource(`drawable/${name}.xml`, buildVectorDrawable(canvasSize, markSize, color));
  }
  for (const [density, sizePx] of Object.entries(LEGACY_ICON_SIZES_PX)) {
    const png = await renderPng(buildLegacyIconSvg(sizePx));
    await writeResource(`mipmap-${density}/ic_launcher.png`, png);
  }
  for (const [density, widthPx] of Object.entries(TV_BANNER_WIDTHS_PX)) {
    const png = await renderPng(buildTvBannerSvg(widthPx));
    await writeResource(`drawable-${density}/tv_banner.png`, png);
  }
}
