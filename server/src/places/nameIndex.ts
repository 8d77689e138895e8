import { dropApostrophes, foldedWords } from '@running-routes/core/text';
import { ROLES, type IndexColumns, type Role } from './dataFile';
import { Lines } from './lines';

/** The words of a name as the index compares them: "St. John's" is "st johns". */
export function keyWords(name: string): string[] {
  return foldedWords(dropApostrophes(name));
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

  /**
   * Visits the keys that equal `text`, and those that begin with it if their place is among the
   * `longerAmong` most important.
   */
  find(text: string, longerAmong: number, visit: Visitor, within = this.allRows): void {
    const { placeIds, roles } = this.columns;
    const [first, end] = this.rowsBeginning(text, within);
    let isWhole = true;
    for (let row = first; row < end; row++) {
      isWhole &&= this.keys.lengthAt(row) === text.length;
      if (!isWhole && longerAmong === 0) return;
      const placeId = placeIds[row] ?? 0;
      if (isWhole || placeId < longerAmong)
        visit(placeId, ROLES[roles[row] ?? 0] ?? 'name', isWhole);
    }
  }

  /** As `find`, for each text that differs by one missing, extra, wrong or swapped letter. */
  findMistyped(text: string, longerAmong: number, visit: Visitor): void {
    let rows = this.allRows;
    // The typo can't lie beyond the longest beginning that some key shares with the text.
    for (let at = 0; at <= text.length && rows[0] < rows[1]; at++) {
      const [before, typed, after] = [text.slice(0, at), text.charAt(at), text.slice(at + 1)];
      // With the last letter changed, any longer key would do.
      const longer = after ? longerAmong : 0;
      if (typed) this.find(before + after, longer, visit, rows);
      if (after) this.find(before + after[0] + typed + after.slice(1), longer, visit, rows);
      for (const [meant, branch] of this.branches(before, rows)) {
        if (meant === typed) continue;
        this.find(before + meant + typed + after, longer, visit, branch);
        if (typed) this.find(before + meant + after, longer, visit, branch);
      }
      rows = this.rowsBeginning(before + typed, rows);
    }
  }

  /** The letters with which the keys in `rows` go on after their common beginning. */
  private branches(beginning: string, [first, end]: Rows): [letter: string, rows: Rows][] {
    const branches: [string, Rows][] = [];
    for (let row = first; row < end;) {
      const letter = this.keys.at(row).charAt(beginning.length);
      // Thousands of characters of other scripts can begin a key.
      if (!beginning && letter > 'z') break;
      const next = letter ? this.firstRowFrom(1, beginning + letter, row, end) : row + 1;
      if (letter) branches.push([letter, [row, next]]);
      row = next;
    }
    return branches;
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
