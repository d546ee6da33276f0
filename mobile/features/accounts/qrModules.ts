import qrcode from 'qrcode-generator';

export interface DarkRun {
  row: number;
  column: number;
  length: number;
}

/** The code's side in modules, and its dark modules joined along each row, so that few views draw it. */
export function qrModules(text: string): { side: number; runs: DarkRun[] } {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();
  const side = code.getModuleCount();
  const runs: DarkRun[] = [];
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      if (!code.isDark(row, column)) continue;
      const last = runs[runs.length - 1];
      if (last?.row === row && last.column + last.length === column) last.length++;
      else runs.push({ row, column, length: 1 });
    }
  }
  return { side, runs };
}
