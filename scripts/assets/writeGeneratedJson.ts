import { writeFile } from 'node:fs/promises';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/src/config/generated');

/** Writes one entry per line, so that a regenerated file has a readable diff. */
export async function writeGeneratedJson(
  fileName: string,
  entries: Record<string, unknown>,
): Promise<void> {
  const lines = Object.entries(entries).map(
    ([key, value]) => `  ${JSON.stringify(key)}: ${JSON.stringify(value)}`,
  );
  const json = `{\n${lines.join(',\n')}\n}\n`;
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), json);
  console.log(`${fileName}: ${lines.length} entries, ${Buffer.byteLength(json)} bytes`);
}
