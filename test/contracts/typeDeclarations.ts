import path from 'node:path';
import ts from 'typescript';
import { MOBILE_DIRECTORY } from './androidSources';

const SOURCE_PATHS = ['domain/displayList.ts', 'domain/refreshSchedule.ts'].map(relativePath =>
  path.join(MOBILE_DIRECTORY, 'src', relativePath),
);

const program = ts.createProgram(SOURCE_PATHS, {
  lib: ['lib.es2022.d.ts'],
  module: ts.ModuleKind.ESNext,
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  strict: true,
  types: [],
});
const checker = program.getTypeChecker();

function listUnionMembers(type: ts.Type): ts.Type[] {
  return type.isUnion() ? type.types : [type];
}

function getFieldType(field: ts.Symbol): ts.Type {
  return checker.getNonNullableType(checker.getTypeOfSymbol(field));
}

/** `typePath` is `Alias` or `Alias.field`. Returns the members of that type. */
function resolveTypes(typePath: string): ts.Type[] {
  const [aliasName, fieldName] = typePath.split('.');
  const alias = SOURCE_PATHS.flatMap(filePath => [
    ...(program.getSourceFile(filePath)?.statements ?? []),
  ])
    .filter(ts.isTypeAliasDeclaration)
    .find(declaration => declaration.name.text === aliasName);
  if (!alias) {
    throw new Error(`Type alias ${aliasName} was not found`);
  }
  const members = listUnionMembers(checker.getTypeAtLocation(alias));
  if (fieldName === undefined) {
    return members;
  }
  const fields = members.flatMap(member => member.getProperty(fieldName) ?? []);
  return fields.map(getFieldType).flatMap(listUnionMembers);
}

function getJsonType(type: ts.Type): string {
  if (checker.isArrayType(type)) {
    return 'array';
  }
  const name = checker.typeToString(checker.getBaseTypeOfLiteralType(type));
  return ['string', 'number', 'boolean'].includes(name) ? name : 'object';
}

/** Returns sorted descriptions such as `x: number` and `glow: optional object`. */
export function describeDeclaredFields(typePath: string): string[] {
  const fields = resolveTypes(typePath).flatMap(type => type.getProperties());
  const descriptions = fields.map(field => {
    const isOptional = checker.getTypeOfSymbol(field) !== getFieldType(field);
    return `${field.name}: ${isOptional ? 'optional ' : ''}${getJsonType(getFieldType(field))}`;
  });
  return [...new Set(descriptions)].sort();
}

export function listDeclaredLiterals(typePath: string): string[] {
  return resolveTypes(typePath)
    .flatMap(type => (type.isStringLiteral() ? type.value : []))
    .sort();
}
