import { EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';

import { MalformedXmlError } from './tagScanner';

type ElementName =
  | 'gpx'
  | 'metadata'
  | 'name'
  | 'ele'
  | 'wpt'
  | 'trk'
  | 'trkseg'
  | 'trkpt'
  | 'rte'
  | 'rtept'
  | 'extensions'
  | 'RoutePointExtension'
  | 'rpt';

/** A node of fast-xml-parser's ordered output. An element holds its child nodes under its name. */
interface XmlNode extends Partial<Record<ElementName, XmlNode[]>> {
  '#text'?: string;
  ':@'?: XmlElement['attributes'];
}

export interface XmlElement {
  attributes?: { lat?: string; lon?: string; continued?: string };
  childNodes: XmlNode[];
}

const EMPTY_ELEMENT: XmlElement = { childNodes: [] };

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  // Text stays text: the name 007 is not the number 7, and spaces beside CDATA are kept.
  tagValueProcessor: () => undefined,
  attributeValueProcessor: () => undefined,
  trimValues: false,
  // The default decoder leaves numeric entities as they are.
  entityDecoder: new EntityDecoder({ numericAllowed: true }),
  // Skips the second pass, which groups the children of each element by name.
  preserveOrder: true,
  // Skips building a path string for each callback.
  jPath: false,
});

export function parseRootElement(batch: string): XmlElement {
  try {
    return findChild({ childNodes: xmlParser.parse(batch) as XmlNode[] }, 'gpx');
  } catch (error) {
    throw new MalformedXmlError('fast-xml-parser rejected a batch', { cause: error });
  }
}

export function findChildren(parent: XmlElement, name: ElementName): XmlElement[] {
  const children: XmlElement[] = [];
  for (const node of parent.childNodes) {
    const childNodes = node[name];
    if (childNodes) children.push({ attributes: node[':@'], childNodes });
  }
  return children;
}

/** Returns the first child called `name`, or an empty element when there is none. */
export function findChild(parent: XmlElement, name: ElementName): XmlElement {
  return findChildren(parent, name)[0] ?? EMPTY_ELEMENT;
}

/** Joins the text and CDATA of the first child called `name`. */
export function getChildText(parent: XmlElement, name: ElementName): string {
  let text = '';
  for (const node of findChild(parent, name).childNodes) text += node['#text'] ?? '';
  return text;
}
