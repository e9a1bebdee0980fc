import type { Steps } from '@shooting/domain/steps';
import { Parser } from 'htmlparser2';
import { FileError } from '../file-error';
import type { OpenFile } from './open-file.types';

/** Names are in lower case and have no namespace prefix. */
export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

const MAX_DEPTH = 50;

/** The parser knows XML's five entities and reads no DTD, so nothing expands. */
export function* parseXml(file: OpenFile): Steps<XmlElement> {
  const root: XmlElement = { name: '', attributes: {}, children: [], text: '' };
  const open = [root];
  let hasEnded = false;
  let read = 0;
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        const name = tag.slice(tag.indexOf(':') + 1);
        const element = { name, attributes, children: [], text: '' };

        open.at(-1)?.children.push(element);

        if (open.push(element) > MAX_DEPTH) {
          throw new FileError({ code: 'damaged' });
        }
      },
      ontext(text) {
        (open.at(-1) ?? root).text += text;
      },
      onclosetag() {
        if (hasEnded) {
          throw new FileError({ code: 'damaged' });
        }

        open.pop();
      }
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true }
  );

  for (const piece of file.readText()) {
    parser.write(piece);
    yield (read += piece.length) / file.size;
  }

  hasEnded = true;
  parser.end();

  return root;
}

/** Those of this name at any depth, in the file's order. */
export function findElements(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.flatMap(child =>
    child.name === name ? child : findElements(child, name)
  );
}

export function findChild(
  parent: XmlElement | undefined,
  ...path: string[]
): XmlElement | undefined {
  return path.reduce(
    (element, name) => element?.children.find(child => child.name === name),
    parent
  );
}

export function getText(
  parent: XmlElement | undefined,
  ...path: string[]
): string | undefined {
  return findChild(parent, ...path)?.text.trim() || undefined;
}

export function isTrue(attribute: string | undefined): boolean {
  return /^\s*(?:true|1)\s*$/i.test(attribute ?? '');
}
