import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../mobile/package.json';
import { MOBILE_DIRECTORY, readKotlinFile } from './androidSources';

const SPEC_DIRECTORY = path.join(MOBILE_DIRECTORY, codegenConfig.jsSrcsDir);
const { javaPackageName } = codegenConfig.android;

const KOTLIN_TYPES: Record<string, string> = {
  '@Nullable String': 'String?',
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

const moduleNames = readdirSync(SPEC_DIRECTORY).map(name => name.replace(/^Native|\.ts$/g, ''));
let outputDirectory: string;

function runScript(moduleId: string, scriptArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve(moduleId), ...scriptArguments]);
}

function convertToKotlinType(javaType: string): string {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

function listGeneratedSignatures(moduleName: string): string[] {
  const directory = path.join(outputDirectory, 'java', ...javaPackageName.split('.'));
  const source = readFileSync(path.join(directory, `Native${moduleName}Spec.java`), 'utf8');
  return [...source.matchAll(/public abstract (.+) (\w+)\((.*)\);/g)]
    .map(([, returnType = '', name, parameters = '']) => {
      const kotlinParameters = [...parameters.matchAll(/(\S[^,]*) (\w+),?/g)].map(
        ([, type = '', parameterName]) => `${parameterName}: ${convertToKotlinType(type)}`,
      );
      return `${name}(${kotlinParameters.join(', ')}): ${convertToKotlinType(returnType)}`;
    })
    .sort();
}

function listOverriddenSignatures(moduleName: string): string[] {
  const source = readKotlinFile(`bridge/${moduleName}Module.kt`);
  return [...source.matchAll(/override fun (\w+\(.*?\))(?:: (\S+))?/g)]
    .map(([, declaration, returnType = 'Unit']) => `${declaration}: ${returnType}`)
    .sort();
}

// The two commands that React Native's Gradle plugin runs.
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'goldwick-codegen-'));
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    '--platform=android',
    schemaPath,
    SPEC_DIRECTORY,
  ]);
  runScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${javaPackageName}`,
  ]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(moduleNames)('%sModule', moduleName => {
  test('overrides exactly the methods that codegen declares', () => {
    expect(listOverriddenSignatures(moduleName)).toEqual(listGeneratedSignatures(moduleName));
  });

  test('imports its spec from the generated package', () => {
    expect(readKotlinFile(`bridge/${moduleName}Module.kt`)).toContain(
      `import ${javaPackageName}.Native${moduleName}Spec\n`,
    );
  });

  test('is registered under its generated name', () => {
    expect(readKotlinFile('bridge/GoldwickPackage.kt')).toContain(
      `Native${moduleName}Spec.NAME to ::${moduleName}Module,`,
    );
  });
});
