import { buffer } from 'node:stream/consumers';
import { strToU8, zipSync } from 'fflate';
import PdfDocument from 'pdfkit';

export function zipOf(files: Record<string, string | Uint8Array>) {
  return zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, content]) => [
        name,
        typeof content === 'string' ? strToU8(content) : content,
      ]),
    ),
  );
}

export function pdfOf(draw: (pdf: PDFKit.PDFDocument) => unknown, options: PDFKit.PDFDocumentOptions = {}) {
  const pdf = new PdfDocument(options);
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

/** Draws a column of lines. `# ` marks a heading, and what follows a tab is set flush right. */
export function drawColumn(pdf: PDFKit.PDFDocument, text: string, { x = 50, y = 50, width = 500 } = {}) {
  pdf.y = y;
  for (const line of text.trim().split(/\n */)) {
    const [left, right] = line.replace(/^# /, '').split('\t');
    pdf
      .font(line.startsWith('# ') ? 'Helvetica-Bold' : 'Helvetica')
      .fontSize(line.startsWith('# ') ? 13 : 10);
    const top = pdf.y;
    if (right) pdf.text(right, x, top, { width, align: 'right' });
    pdf.text(left, x, top, { width }).moveDown(0.3);
  }
}

/** A paragraph for each line. `# ` marks a heading and `* ` a list item. */
export function docxParagraphs(text: string) {
  const paragraph = (line: string) => {
    const style = { '# ': 'Heading1', '* ': 'ListBullet' }[line.slice(0, 2)];
    const runs = line
      .slice(style ? 2 : 0)
      .replaceAll('&', '&amp;')
      .split('\t')
      .map((part) => `<w:t xml:space="preserve">${part}</w:t>`);
    return `<w:p>${style ? `<w:pPr><w:pStyle w:val="${style}"/></w:pPr>` : ''}<w:r>${runs.join('<w:tab/>')}</w:r></w:p>`;
  };
  return text.trim().split(/\n */).map(paragraph).join('');
}

export function docxTable(rows: string[][]) {
  const cells = (row: string[]) => row.map((cell) => `<w:tc>${docxParagraphs(cell)}</w:tc>`).join('');
  return `<w:tbl>${rows.map((row) => `<w:tr>${cells(row)}</w:tr>`).join('')}</w:tbl>`;
}

export function docxOf(body: string) {
  return zipOf({
    '[Content_Types].xml':
      '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>',
    'word/document.xml': `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`,
  });
}

/** The container's signature and the name of the encrypted part, which is all that can be seen without the password. */
export const LOCKED_DOCX = Buffer.concat([
  Buffer.from('d0cf11e0a1b11ae1', 'hex'),
  Buffer.alloc(1024),
  Buffer.from('EncryptedPackage', 'utf16le'),
]);
