import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build');
const NODE_MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');

const MAX_BYTECODE_BYTES = 6_000_000;
const NON_PRODUCTION_DIRECTORIES = ['dev', 'test'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles with the options of Gradle's release build. Returns the bundle's path. */
function bundleEntry(entryName: string): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${entryName}.android.bundle`);
  const options = {
    '--platform': 'android',
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': `${entryName}.js`,
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
  };
  const cliPath = path.join(NODE_MODULES_DIRECTORY, 'react-native/cli.js');
  execFileSync(process.execPath, [cliPath, 'bundle', ...Object.entries(options).flat()], {
    cwd: MOBILE_DIRECTORY,
    stdio: 'inherit',
  });
  return bundlePath;
}

function assertProductionSources(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const prefixes = NON_PRODUCTION_DIRECTORIES.map(name =>
    path.join(ROOT_DIRECTORY, name, path.sep),
  );
  const forbiddenSources = sources.filter(source =>
    prefixes.some(prefix => source.startsWith(prefix)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${bundlePath} contains non-production modules:\n${forbiddenSources.join('\n')}`,
    );
  }
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for the platform ${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(NODE_MODULES_DIRECTORY, 'hermes-compiler/hermesc', hermescPath),
    ['-O', '-w', '-output-source-map', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const productionBundlePath = bundleEntry('index');
assertProductionSources(productionBundlePath);

const bytecodeBytes = compileBytecode(productionBundlePath);
if (bytecodeBytes >= MAX_BYTECODE_BYTES) {
  throw new Error(`Bytecode must be under ${MAX_BYTECODE_BYTES} bytes, measured ${bytecodeBytes}`);
}

bundleEntry('index.dev');
console.log(`Hermes bytecode: ${bytecodeBytes} bytes (limit ${MAX_BYTECODE_BYTES})`);
