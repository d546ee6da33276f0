import { cleanLine } from '../text';

/** A spreadsheet quotes a cell that holds a line break or a quote, and doubles the quotes inside. */
const QUOTED_CELL = /(^|\t)"((?:[^"\t]|"")*)"(?=\t|$)/gm;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

const MARKS = [
  // Bullets, Word's private ones included, arrows, boxes and a mail's quote sign. "-18 °C" is no bullet.
  /^(?:[>*+•·‣⁃∙→⇒\u25a0-\u25ff\u2610-\u2612\u2705\u2713-\u2718\u2756\u2794-\u27be\uf000-\uf0ff\ufe0f]|[-‐‑–—−](?!\d))+/,
  /^\[[ xX]?\]/,
  // "1.", "2)", "(3)", "4 -", "5/" and "1.2.", but not "1.5 L", "2 bins", "8-10 rue Neuve" or "9:30".
  /^\(?\d{1,3}(?:\.\d{1,2})*(?:°?\)|\.(?!\d)|\s?[-–—:/](?=\s\D|$)|[-/](?=[A-ZÀ-Ý]))/,
  /^(?:\(?[a-zA-Z]\)|(?:[a-z]|[ivx]{2,4})\.|o)(?=\s)/,
];
const NUMBER_OR_BOX_CELL = /^(?:\d{1,3}|o|true|false|vrai|faux)$/i;
const RULE_LINE = /^[-_=*.–—\s]*$/;

function withoutMarks(text: string): string {
  const bare = MARKS.reduce((rest, mark) => rest.replace(mark, '').trimStart(), text);
  // Twice, for a bullet in a numbered or a quoted list.
  return cleanLine(MARKS.slice(0, 2).reduce((rest, mark) => rest.replace(mark, '').trimStart(), bare));
}

function titleOf(line: string): string {
  const cells = line.split('\t').map(cleanLine);
  const filled = cells.filter((cell) => cell !== '');
  const isMarkCell = (cell: string, place: number): boolean =>
    cells.length > 1 && NUMBER_OR_BOX_CELL.test(cell) && (place === 0 || !/\d/.test(cell));
  return filled
    .filter((cell, place) => !isMarkCell(cell, place))
    .map(withoutMarks)
    .filter((cell) => !RULE_LINE.test(cell))
    .join(' – ');
}

/** One title a line, without bullets, numbering or blank lines. The cells of a spreadsheet's row make one title. */
export function pastedTasks(text: string): string[] {
  return text
    .replace(QUOTED_CELL, (_cell, before: string, inside: string) => before + inside.replace(/""/g, '"'))
    .split(LINE_BREAK)
    .map(titleOf)
    .filter((title) => title !== '');
}
