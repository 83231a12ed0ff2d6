import { MalformedXmlError, type TagListener } from './tagScanner';

const DOCUMENT_NAME = '#document';

/** The children that the import reads, by parent. All others, such as `time`, are left out. */
const INCLUDED_CHILD_NAMES: Partial<Record<string, string[]>> = {
  [DOCUMENT_NAME]: ['gpx'],
  gpx: ['metadata', 'name', 'wpt', 'rte', 'trk'],
  metadata: ['name'],
  wpt: ['name', 'ele'],
  trk: ['name', 'trkseg'],
  trkseg: ['trkpt'],
  trkpt: ['ele'],
  rte: ['name', 'rtept'],
  rtept: ['ele', 'extensions'],
  extensions: ['RoutePointExtension'],
  RoutePointExtension: ['rpt'],
};

/** Real files nest about 7 elements deep. */
const MAX_DEPTH = 100;

/** Content beyond this length is left out of a batch. Only an enormous name reaches it. */
const MAX_BATCH_LENGTH = 16 * 1024;

interface OpenElement {
  name: string;
  /** `name` without its namespace prefix. */
  localName: string;
  isIncluded: boolean;
}

interface BatchSplitter extends TagListener {
  getRootState: () => 'missing' | 'open' | 'closed';
}

/**
 * Splits a GPX document into small, complete GPX documents of about `batchLength` characters,
 * because fast-xml-parser cannot pause within a document. An element that a split interrupts is
 * opened again in the next batch with the attribute `continued`.
 *
 * Throws MalformedXmlError on mismatched tags, which fast-xml-parser accepts.
 */
export function createBatchSplitter(
  batchLength: number,
  onBatch: (batch: string) => void,
): BatchSplitter {
  const document: OpenElement = { name: DOCUMENT_NAME, localName: DOCUMENT_NAME, isIncluded: true };
  const openElements: OpenElement[] = [];
  let parent = document;
  let hasRoot = false;
  let batch = '';

  function splitBatch(): void {
    const endTags = openElements.map(({ name }) => `</${name}>`).reverse();
    onBatch(batch + endTags.join(''));
    batch = openElements.map(({ name }) => `<${name} continued="true">`).join('');
  }

  return {
    onStartTag(name, markup, isWholeElement) {
      const localName = name.slice(name.indexOf(':') + 1);
      let isIncluded = isChildIncluded(parent, localName);
      if (parent === document && (hasRoot || !isIncluded)) {
        throw new MalformedXmlError(`Expected one gpx root element, received ${name}`);
      }
      if (openElements.length === MAX_DEPTH) {
        throw new MalformedXmlError(`Element ${name} is nested deeper than ${MAX_DEPTH}`);
      }
      hasRoot = true;
      if (isIncluded && batch.length >= batchLength && !isTextElement(localName)) splitBatch();
      isIncluded &&= batch.length < MAX_BATCH_LENGTH;
      if (isIncluded) batch += markup;
      if (isWholeElement) return;
      parent = { name, localName, isIncluded };
      openElements.push(parent);
    },

    onEndTag(name) {
      if (openElements.pop()?.name !== name) {
        throw new MalformedXmlError(`End tag ${name} does not match ${parent.name}`);
      }
      if (parent.isIncluded) batch += `</${name}>`;
      parent = openElements[openElements.length - 1] ?? document;
      if (parent === document) onBatch(batch);
    },

    onContent(markup) {
      if (parent === document && markup.trim() !== '') {
        throw new MalformedXmlError('Text outside the root element');
      }
      const isIncluded = parent.isIncluded && isTextElement(parent.localName);
      if (isIncluded && batch.length < MAX_BATCH_LENGTH) batch += markup;
    },

    getRootState() {
      if (!hasRoot) return 'missing';
      return parent === document ? 'closed' : 'open';
    },
  };
}

function isChildIncluded(parent: OpenElement, localName: string): boolean {
  return parent.isIncluded && INCLUDED_CHILD_NAMES[parent.localName]?.includes(localName) === true;
}

/** A text element always stays in the same batch as the start of its point. */
function isTextElement(localName: string): boolean {
  return localName === 'ele' || localName === 'name';
}
