import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { ENTRY_KIND_HEADINGS, type EntryKind, formatEntryDates } from '@rung/shared/profiles';
import type { EntryRow } from '../profiles/profiles.tables';
import { type CvContent, EMBEDDED_RESUME, writeJsonResume } from './json-resume';

type Pdf = PDFKit.PDFDocument;

const { resolve } = createRequire(import.meta.url);
const REGULAR = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
const BOLD = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');

const STYLES = {
  name: [BOLD, 22, '#1a2744'],
  headline: [REGULAR, 12, '#2f62b0'],
  heading: [BOLD, 11.5, '#2f62b0'],
  title: [BOLD, 10.5, '#1a2744'],
  body: [REGULAR, 9.5, '#334155'],
  muted: [REGULAR, 9.5, '#56657a'],
} satisfies Record<string, [font: string, size: number, color: string]>;

const SECTIONS: EntryKind[] = ['experience', 'qualification', 'skill', 'certificate', 'achievement'];
const MARGIN = 54;
const BULLET_INDENT = 11;
/** Less room than this at the foot of a page would strand a heading there. */
const KEEP_TOGETHER = 56;

function write(pdf: Pdf, style: keyof typeof STYLES, text: string | null, indent = 0): void {
  if (!text) return;
  const [font, size, color] = STYLES[style];
  pdf.font(font).fontSize(size).fillColor(color);
  // Without ligatures, "office" is still found by a search of the text.
  const features = { liga: false } as unknown as PDFKit.Mixins.OpenTypeFeatures[];
  pdf.text(text.replaceAll('\t', ' '), MARGIN + indent, pdf.y, { lineGap: 2.5, features });
}

function needRoom(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

function writeProse(pdf: Pdf, text: string | null): void {
  for (const paragraph of text?.split('\n') ?? []) {
    const item = /^\s*[•*-]\s+(.+)/.exec(paragraph)?.[1];
    if (item) {
      needRoom(pdf, KEEP_TOGETHER / 2);
      const { y } = pdf;
      write(pdf, 'body', '•');
      pdf.y = y;
    }
    write(pdf, 'body', item ?? paragraph, item ? BULLET_INDENT : 0);
  }
}

function writeHeading(pdf: Pdf, heading: string): void {
  pdf.y += 12;
  needRoom(pdf, KEEP_TOGETHER * 1.5);
  write(pdf, 'heading', heading.toUpperCase());
  pdf
    .moveTo(MARGIN, pdf.y)
    .lineTo(pdf.page.width - MARGIN, pdf.y)
    .lineWidth(0.6)
    .stroke('#d4dce8');
  pdf.y += 7;
}

function joined(parts: (string | null)[]): string {
  return parts.filter(Boolean).join('  ·  ');
}

function writeEntry(pdf: Pdf, entry: EntryRow): void {
  needRoom(pdf, KEEP_TOGETHER);
  write(pdf, 'title', entry.title);
  write(pdf, 'muted', joined([entry.organization, formatEntryDates(entry)]));
  writeProse(pdf, entry.description);
  pdf.y += 7;
}

/** One column of real text, which is what employers' own systems read best. */
export async function writePdf(content: CvContent): Promise<Buffer> {
  const { member, fieldName, entries } = content;
  const { default: PdfDocument } = await import('pdfkit');
  const info = { Title: `${member.displayName}, ${fieldName}`, Author: member.displayName, Creator: 'Rung' };
  const pdf = new PdfDocument({ size: 'A4', margin: MARGIN, font: REGULAR, info, pdfVersion: '1.7' });

  write(pdf, 'name', member.displayName);
  write(pdf, 'headline', member.headline);
  pdf.y += 4;
  write(pdf, 'muted', joined([member.location, member.contactEmail, member.phone]));
  write(pdf, 'muted', joined(member.links));
  if (member.summary) writeHeading(pdf, 'Summary');
  writeProse(pdf, member.summary);

  for (const kind of SECTIONS) {
    const listed = entries.filter((entry) => entry.kind === kind);
    if (listed.length === 0) continue;
    writeHeading(pdf, ENTRY_KIND_HEADINGS[kind]);
    if (kind === 'skill') write(pdf, 'body', listed.map(({ title }) => title).join(', '));
    else for (const entry of listed) writeEntry(pdf, entry);
  }
  pdf.file(Buffer.from(writeJsonResume(content)), { name: EMBEDDED_RESUME, type: 'application/json' });
  pdf.end();
  return buffer(pdf);
}
