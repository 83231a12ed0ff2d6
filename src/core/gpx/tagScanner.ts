/** A start tag, or the whole element if it has no children. */
const START_TAG_PATTERN =
  /<([^\s!?/<>]+)(?:\s+[^\s=/<>]+\s*=\s*(?:"[^"<]*"|'[^'<]*'))*\s*(\/>|>[^<]*<\/\1>|>)/y;

/** CDATA, a comment, a processing instruction, or a DOCTYPE that declares no entities. */
const SECTION_PATTERN = /<!\[CDATA\[[^]*?\]\]>|<!--[^]*?-->|<\?[^]*?\?>|<!DOCTYPE[^[>]*>/y;

const CDATA_START = '<![CDATA[';
const COMMENT_START = '<!--';

/** Limit on the unterminated markup that is carried from one chunk to the next. */
const MAX_PENDING_LENGTH = 16 * 1024;

export class MalformedXmlError extends Error {}

export interface TagListener {
  /** If `isWholeElement`, `markup` includes any text and end tag, and no `onEndTag` follows. */
  onStartTag: (name: string, markup: string, isWholeElement: boolean) => void;
  onEndTag: (name: string) => void;
  /** Receives undecoded text or a CDATA section. Text can arrive in several parts. */
  onContent: (markup: string) => void;
}

interface TagScanner {
  /** Throws MalformedXmlError. A chunk may end anywhere, also inside a tag. */
  scanChunk: (chunk: string) => void;
  /** Returns the markup at the end of the chunks so far that is incomplete or malformed. */
  getPendingMarkup: () => string;
}

/** Finds the tag boundaries in XML text. Attributes and content pass through uninterpreted. */
export function createTagScanner(listener: TagListener): TagScanner {
  let pendingMarkup = '';
  return {
    scanChunk(chunk) {
      const text = pendingMarkup + chunk;
      pendingMarkup = limitPendingMarkup(text.slice(scanText(text, listener)));
    },
    getPendingMarkup: () => pendingMarkup,
  };
}

/** Returns the index of the first character that was not consumed. */
function scanText(text: string, listener: TagListener): number {
  let index = 0;
  for (;;) {
    const markupIndex = text.indexOf('<', index);
    if (markupIndex === -1) {
      listener.onContent(text.slice(index));
      return text.length;
    }
    if (markupIndex > index) listener.onContent(text.slice(index, markupIndex));
    const endIndex =
      text[markupIndex + 1] === '/'
        ? scanEndTag(text, markupIndex, listener)
        : (scanStartTag(text, markupIndex, listener) ?? scanSection(text, markupIndex, listener));
    if (endIndex === null) return markupIndex;
    index = endIndex;
  }
}

function scanStartTag(text: string, index: number, listener: TagListener): number | null {
  START_TAG_PATTERN.lastIndex = index;
  const match = START_TAG_PATTERN.exec(text);
  if (!match) return null;
  const markup = match[0];
  listener.onStartTag(match[1], markup, match[2] !== '>');
  return index + markup.length;
}

function scanEndTag(text: string, index: number, listener: TagListener): number | null {
  const bracketIndex = text.indexOf('>', index);
  if (bracketIndex === -1) return null;
  listener.onEndTag(text.slice(index + 2, bracketIndex).trimEnd());
  return bracketIndex + 1;
}

function scanSection(text: string, index: number, listener: TagListener): number | null {
  SECTION_PATTERN.lastIndex = index;
  const markup = SECTION_PATTERN.exec(text)?.[0];
  if (markup === undefined) return null;
  if (markup.startsWith(CDATA_START)) listener.onContent(markup);
  return index + markup.length;
}

/** Drops the middle of a long CDATA section or comment, which keeps the scan linear in time. */
function limitPendingMarkup(markup: string): string {
  if (markup.length <= MAX_PENDING_LENGTH) return markup;
  if (!markup.startsWith(CDATA_START) && !markup.startsWith(COMMENT_START)) {
    throw new MalformedXmlError(`No well-formed tag within ${MAX_PENDING_LENGTH} characters`);
  }
  // The last two characters can be the start of the terminator.
  return `${markup.slice(0, MAX_PENDING_LENGTH / 2)} ${markup.slice(-2)}`;
}
