import { generateCharacterWidths } from './assets/generateCharacterWidths';
import { generateCoinAssets } from './assets/generateCoinAssets';
import { generateWidgetIcons } from './assets/generateWidgetIcons';

async function generateAssets(): Promise<void> {
  await generateCoinAssets();
  await generateWidgetIcons();
  await generateCharacterWidths();
}

void generateAssets();
