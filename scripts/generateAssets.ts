import { generateCharacterWidths } from './assets/generateCharacterWidths';
import { generateCoinAssets } from './assets/generateCoinAssets';
import { generateWidgetIcons } from './assets/generateWidgetIcons';
import { generateWidgetPreviews } from './assets/generateWidgetPreviews';
import { generateBrandAssets } from './generateBrandAssets';
import { generateLicenses } from './generateLicenses';

async function generateAssets(): Promise<void> {
  generateLicenses();
  await generateBrandAssets();
  await generateCoinAssets();
  await generateWidgetIcons();
  await generateCharacterWidths();
  // The previews are drawn with the logos, icons and widths above.
  await generateWidgetPreviews();
}

void generateAssets();
