/** The simulated phone shows no share sheet, so the new row is the only feedback. */
export function revealRow(row: HTMLElement | null): void {
  row?.scrollIntoView({ block: 'nearest' });
}
