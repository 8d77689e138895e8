/** The lines of one long string, by number. Half a million small strings would burden the heap. */
export class Lines {
  private readonly starts: Uint32Array;

  constructor(
    private readonly text: string,
    count: number,
  ) {
    this.starts = new Uint32Array(count + 1);
    for (let line = 1, start = 0; line <= count; line++) {
      start = text.indexOf('\n', start) + 1 || text.length + 1;
      this.starts[line] = start;
    }
  }

  at(line: number): string {
    const start = this.starts[line] ?? 0;
    return this.text.slice(start, start + this.lengthAt(line));
  }

  lengthAt(line: number): number {
    return (this.starts[line + 1] ?? 0) - (this.starts[line] ?? 0) - 1;
  }

  /** Negative if the line sorts before all that begin with `prefix`, zero if it is one of them. */
  compareToPrefix(line: number, prefix: string): number {
    const start = this.starts[line] ?? 0;
    for (let index = 0; index < prefix.length; index++) {
      // A line that ends early differs at its line break, which sorts before every letter.
      const difference = (this.text.charCodeAt(start + index) || 0) - prefix.charCodeAt(index);
      if (difference !== 0) return difference;
    }
    return 0;
  }
}
