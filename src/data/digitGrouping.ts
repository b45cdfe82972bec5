/** Separates thousands with a no-break space from five digits on, as German print does: 1005, 20 030. */
export function groupDigits(value: number): string {
  return value < 10_000 ? String(value) : String(value).replace(/\B(?=(\d{3})+$)/g, "\u00a0");
}
