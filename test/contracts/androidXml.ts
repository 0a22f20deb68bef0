import { XMLParser } from 'fast-xml-parser';
import { readAndroidFile } from './androidSources';

/** Attribute names have no namespace prefix. */
export type XmlElement = {
  tag: string;
  attributes: Record<string, string | undefined>;
  text: string;
  children: XmlElement[];
};

type ParsedElement = { attributes?: XmlElement['attributes']; '#text'?: string };

const parser = new XMLParser({
  alwaysCreateTextNode: true,
  attributeNamePrefix: '',
  attributesGroupName: 'attributes',
  ignoreAttributes: false,
  ignoreDeclaration: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  parseTagValue: false,
  removeNSPrefix: true,
});

function convertElement(tag: string, parsed: ParsedElement): XmlElement {
  const { attributes = {}, '#text': text = '', ...childrenByTag } = parsed;
  const children = Object.entries<ParsedElement[]>(childrenByTag).flatMap(([childTag, elements]) =>
    elements.map(element => convertElement(childTag, element)),
  );
  return { tag, attributes, text, children };
}

export function readAndroidXml(relativePath: string): XmlElement {
  return convertElement('document', parser.parse(readAndroidFile(relativePath)));
}

export function findDescendants(parent: XmlElement, ...tags: string[]): XmlElement[] {
  return parent.children.flatMap(child => [
    ...(tags.includes(child.tag) ? [child] : []),
    ...findDescendants(child, ...tags),
  ]);
}

export function findNamedElement(parent: XmlElement, tag: string, name: string): XmlElement {
  const element = findDescendants(parent, tag).find(({ attributes }) => attributes.name === name);
  if (!element) {
    throw new Error(`<${tag}> with the name ${name} was not found`);
  }
  return element;
}

/** Returns the `name` attributes of `elements`, sorted. */
export function getNames(elements: XmlElement[]): string[] {
  return elements.map(({ attributes }) => attributes.name ?? '').sort();
}
