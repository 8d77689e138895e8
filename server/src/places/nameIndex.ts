import { foldedWords } from '@running-routes/core/text';
import { ROLES, type IndexColumns, type Role } from './dataFile';
import { Lines } from './lines';

const KEYBOARD = [...'abcdefghijklmnopqrstuvwxyz '];

/** The words of a name as the index compares them: "St. John's" is "st johns". */
export function keyWords(name: string): string[] {
  return foldedWords(name.replace(/['’‘`´ʻʼ]/g, ''));
}

/** `isWhole` says that the key is all of the text, and does not just begin with it. */
export type Visitor = (placeId: number, role: Role, isWhole: boolean) => void;

type Rows = [first: number, end: number];

/** Sorted keys, searched by bisection. */
export class NameIndex {
  private readonly keys: Lines;
  private readonly allRows: Rows;

  constructor(private readonly columns: IndexColumns) {
    this.keys = new Lines(columns.keys, columns.placeIds.length);
    this.allRows = [0, columns.placeIds.length];
  }

  /** Visits the keys that equal `text`, and with `orLonger` those that begin with it. */
  find(text: string, orLonger: boolean, visit: Visitor, within = this.allRows): void {
    const { placeIds, roles } = this.columns;
    const [first, end] = this.rowsBeginning(text, within);
    for (let row = first; row < end; row++) {
      const isWhole = this.keys.lengthAt(row) === text.length;
      if (!isWhole && !orLonger) return;
      visit(placeIds[row] ?? 0, ROLES[roles[row] ?? 0] ?? 'name', isWhole);
    }
  }

  /** As `find`, for each text that differs by one missing, extra, wrong or swapped letter. */
  findMistyped(text: string, orLonger: boolean, visit: Visitor): void {
    let rows = this.allRows;
    // The typo can't lie beyond the longest beginning that some key shares with the text.
    for (let at = 0; at <= text.length && rows[0] < rows[1]; at++) {
      const [before, letter, after] = [text.slice(0, at), text.charAt(at), text.slice(at + 1)];
      // With the last letter changed, any longer key would do.
      const mayGoOn = orLonger && after !== '';
      if (letter) this.find(before + after, mayGoOn, visit, rows);
      if (after) this.find(before + after[0] + letter + after.slice(1), orLonger, visit, rows);
      for (const meant of KEYBOARD) {
        if (meant === letter) continue;
        const branch = this.rowsBeginning(before + meant, rows);
        if (branch[0] === branch[1]) continue;
        this.find(before + meant + letter + after, mayGoOn, visit, branch);
        if (letter) this.find(before + meant + after, mayGoOn, visit, branch);
      }
      rows = this.rowsBeginning(before + letter, rows);
    }
  }

  private rowsBeginning(prefix: string, [low, high]: Rows): Rows {
    const first = this.firstRowFrom(0, prefix, low, high);
    const isEmpty = first === high || this.keys.compareToPrefix(first, prefix) !== 0;
    return [first, isEmpty ? first : this.firstRowFrom(1, prefix, first, high)];
  }

  /** The first row whose comparison with the prefix gives at least `order`. */
  private firstRowFrom(order: 0 | 1, prefix: string, low: number, high: number): number {
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.keys.compareToPrefix(middle, prefix) < order) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
