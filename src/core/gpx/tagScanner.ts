const TAG_PATTERN = /<(\/?)([^\s!?/<>]+)(?:\s+[^\s=/<>]+\s*=\s*(?:"[^"<]*"|'[^'<]*'))*\s*(\/?)>/y;

/** CDATA, a comment, a processing instruction, or a DOCTYPE that declares no entities. */
const SECTION_PATTERN = /<!\[CDATA\[[^]*?\]\]>|<!--[^]*?-->|<\?[^]*?\?>|<!DOCTYPE[^[>]*>/y;

const CDATA_START = '<![CDATA[';
const COMMENT_START = '<!--';

/** Limit on the unterminated markup that is carried from one chunk to the next. */
const MAX_PENDING_LENGTH = 16 * 1024;

export class MalformedXmlError extends Error {}

export interface TagListener {
  onStartTag: (name: string, markup: string, isSelfClosing: boolean) => void;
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

/** Returns the number of characters consumed. */
function scanText(text: string, listener: TagListener): number {
  let index = 0;
  for (;;) {
    const markupIndex = text.indexOf('<', index);
    if (markupIndex === -1) {
      listener.onContent(text.slice(index));
      return text.length;
    }
    if (markupIndex > index) listener.onContent(text.slice(index, markupIndex));
    const markup = scanTag(text, markupIndex, listener) ?? scanSection(text, markupIndex, listener);
    if (markup === undefined) return markupIndex;
    index = markupIndex + markup.length;
  }
}

function scanTag(text: string, index: number, listener: TagListener): string | undefined {
  TAG_PATTERN.lastIndex = index;
  const match = TAG_PATTERN.exec(text);
  if (!match) return undefined;
  const { 0: markup, 1: leadingSlash, 2: name, 3: trailingSlash } = match;
  if (leadingSlash) {
    listener.onEndTag(name);
  } else {
    listener.onStartTag(name, markup, trailingSlash !== '');
  }
  return markup;
}

function scanSection(text: string, index: number, listener: TagListener): string | undefined {
  SECTION_PATTERN.lastIndex = index;
  const markup = SECTION_PATTERN.exec(text)?.[0];
  if (markup?.startsWith(CDATA_START)) listener.onContent(markup);
  return markup;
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
