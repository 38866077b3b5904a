import { Parser } from 'htmlparser2';

import { AppError } from '../../domain/errors';
import { createYielder } from '../../domain/scheduling';

/** Element names are upper case and have no namespace prefix. */
export interface MarkupListener {
  onOpen(name: string, lineNumber: number): void;
  /** `path` lists the open elements, and ends with the attribute's name for an attribute value. */
  onValue(path: readonly string[], value: string): void;
  onClose(name: string): void;
}

const CHUNK_LENGTH = 16_384;
const MAX_DEPTH = 200;

/** Streams XML or SGML. An SGML element with no end tag stays open until its parent ends. No DTD is evaluated. */
export async function scanMarkup(text: string, listener: MarkupListener): Promise<void> {
  const path: string[] = [];
  let pendingText = '';
  let lineNumber = 1;
  let lineEndIndex = text.indexOf('\n');

  function flushText(): void {
    const value = pendingText.trim();
    pendingText = '';
    if (value) listener.onValue(path, value);
  }

  const parser: Parser = new Parser(
    {
      onopentagname(qualifiedName) {
        flushText();
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toUpperCase();
        if (path.push(name) > MAX_DEPTH) throw new AppError('statements.unknownFormat');
        while (lineEndIndex >= 0 && lineEndIndex < parser.startIndex) {
          lineNumber += 1;
          lineEndIndex = text.indexOf('\n', lineEndIndex + 1);
        }
        listener.onOpen(name, lineNumber);
      },
      onattribute(name, value) {
        listener.onValue([...path, name.toUpperCase()], value);
      },
      ontext(fragment) {
        pendingText += fragment;
      },
      onclosetag() {
        flushText();
        listener.onClose(path.pop() ?? '');
      },
    },
    { xmlMode: true, lowerCaseTags: true },
  );

  const yieldIfDue = createYielder();
  for (let index = 0; index < text.length; index += CHUNK_LENGTH) {
    parser.write(text.slice(index, index + CHUNK_LENGTH));
    await yieldIfDue();
  }
  parser.end();
}
