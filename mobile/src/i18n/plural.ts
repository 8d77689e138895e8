/** English and German both use the singular for exactly one. Hermes has no `Intl.PluralRules`. */
export function counted(count: number, one: string, other: string): string {
  return `${count} ${count === 1 ? one : other}`;
}
