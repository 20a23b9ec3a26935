import { CV_IMPORT_LIMITS } from '@rung/shared/cvs';
import { zipSync } from 'fflate';
import mammoth from 'mammoth';
import { Refusal } from '../platform/http/refusals';
import { unzipChosen } from '../tables';
import { damagedFile, type FoundProfile, scannedFile } from './found-profile';
import { type Line, lineOf } from './layout/line';
import { readLayout } from './layout/read-layout';

/** The part of mammoth's document tree that matters here. */
interface Element {
  type: string;
  children?: Element[];
  value?: string;
  styleId?: string | null;
  numbering?: object | null;
  isBold?: boolean;
  fontSize?: number | null;
}

const USUAL_SIZE = 11;
/** Cells with no more lines than this sit side by side, as a title beside its dates. Taller ones are columns. */
const MAX_LINES_SIDE_BY_SIDE = 2;

function textOf({ type, value, children = [] }: Element): string {
  if (type === 'tab') return '\t';
  if (type === 'break') return '\n';
  return type === 'text' ? (value ?? '') : children.map(textOf).join('');
}

function paragraphLines(paragraph: Element): Line[] {
  const run = paragraph.children?.find((child) => textOf(child).trim() !== '');
  const style = { size: run?.fontSize ?? USUAL_SIZE, font: `${paragraph.styleId}/${run?.isBold}` };
  const listed = Boolean(paragraph.numbering) || /^List(Bullet|Number)/.test(paragraph.styleId ?? '');
  return textOf(paragraph)
    .split('\n')
    .flatMap((text, index) => {
      const cells = `${listed && index === 0 ? '• ' : ''}${text}`.split(/\t| {3,}/);
      return (
        lineOf(
          cells.map((cell) => ({ text: cell, x: 0 })),
          style,
        ) ?? []
      );
    });
}

function rowLines({ children = [] }: Element): Line[] {
  const cells = children.map(linesOf);
  if (cells.filter((lines) => lines.length > MAX_LINES_SIDE_BY_SIDE).length > 1) return cells.flat();
  const height = Math.max(0, ...cells.map((lines) => lines.length));
  return Array.from({ length: height }, (_, place) => cells.flatMap((lines) => lines[place] ?? [])).flatMap(
    ([first, ...others]) =>
      first ? { ...first, cells: [first, ...others].flatMap((line) => line.cells) } : [],
  );
}

function linesOf(element: Element): Line[] {
  if (element.type === 'paragraph') return paragraphLines(element);
  if (element.type === 'tableRow') return rowLines(element);
  return (element.children ?? []).flatMap(linesOf);
}

export async function readDocx(bytes: Uint8Array): Promise<FoundProfile> {
  let lines: Line[] = [];
  try {
    // mammoth unpacks without a limit, so it gets an archive that has already been unpacked within one.
    const parts = unzipChosen(bytes, (path) => /\.(xml|rels)$/.test(path), CV_IMPORT_LIMITS.unpackedBytes);
    await mammoth.convertToHtml(
      { buffer: Buffer.from(zipSync(parts, { level: 0 })) },
      {
        transformDocument(document: Element): Element {
          lines = linesOf(document);
          return { ...document, children: [] };
        },
      },
    );
  } catch (error) {
    throw error instanceof Refusal && error.status === 413 ? error : damagedFile();
  }
  if (lines.length === 0) throw scannedFile();
  return readLayout([lines]);
}
