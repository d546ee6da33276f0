import { createRequire } from 'node:module';
import type { Language } from '@domain/fields';

export type Pdf = PDFKit.PDFDocument;

export const MARGIN = 48;
/** A4 between its margins, in points. */
export const WIDTH = 499;
export const COLORS = {
  brand: '#014F8F',
  text: '#212121',
  quiet: '#616161',
  line: '#E0E0E0',
  success: '#2E7D32',
  warning: '#A84B00',
  warningGround: '#FFF3E0',
};

const ROW_PADDING = 3;
const COLUMN_GAP = 10;
/** A heading is never the last thing on its page. */
const ROOM_FOR_A_SECTION = 90;

const fontFile = (weight: string): string =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`);

export async function openPdf(title: string, language: Language): Promise<Pdf> {
  // Loaded at the first report, so that a server which makes none does not hold it in memory.
  const { default: PdfDocument } = await import('pdfkit');
  const regular = fontFile('400Regular');
  return new PdfDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 16 },
    font: regular,
    lang: language,
    info: { Title: title },
    bufferPages: true,
  })
    .registerFont('regular', regular)
    .registerFont('bold', fontFile('600SemiBold'));
}

export interface Style {
  bold?: boolean;
  size?: number;
  color?: string;
}

export function styled(pdf: Pdf, { bold, size = 10, color = COLORS.text }: Style = {}): Pdf {
  return pdf
    .font(bold ? 'bold' : 'regular')
    .fontSize(size)
    .fillColor(color);
}

/** Without what draws nothing on a screen but would print as a box, and with at most one empty line in a row. */
export function printable(text: string): string {
  return text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/\n\s*\n/g, '\n\n');
}

export function makeRoom(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY() && pdf.y > MARGIN) pdf.addPage();
}

export interface Cell extends Style {
  text: string;
  width: number;
  align?: 'right';
}

/** Cells side by side, kept on one page where they fit on one. Only the last cell may be longer. */
export function row(pdf: Pdf, cells: Cell[], drawAt?: (top: number) => void): void {
  const laid = cells.map((cell) => {
    const text = printable(cell.text);
    const options = { width: cell.width - (cell.align ? 0 : COLUMN_GAP), align: cell.align };
    return { cell, text, options, height: styled(pdf, cell).heightOfString(text, options) };
  });
  const height = Math.max(...laid.map((each) => each.height)) + 2 * ROW_PADDING;
  makeRoom(pdf, height);
  const { y: top, page } = pdf;
  pdf.rect(MARGIN, top, WIDTH, 0.5).fill(COLORS.line);
  drawAt?.(top + ROW_PADDING);
  let left = MARGIN;
  for (const { cell, text, options } of laid) {
    styled(pdf, cell).text(text, left, top + ROW_PADDING, options);
    left += cell.width;
  }
  pdf.y = pdf.page === page ? top + height : pdf.y + ROW_PADDING;
}

export function heading(pdf: Pdf, title: string, aside = '', room = ROOM_FOR_A_SECTION): void {
  makeRoom(pdf, room);
  const top = pdf.y + 14;
  styled(pdf, { bold: true, size: 12, color: COLORS.brand }).text(title, MARGIN, top);
  styled(pdf, { size: 9, color: COLORS.quiet }).text(aside, MARGIN, top + 3, { width: WIDTH, align: 'right' });
  pdf.y = top + 22;
}
