// `toLocaleString` constructs a formatter on each call, which is slow on Hermes.
const numberFormat = new Intl.NumberFormat();

/** Returns "1 message" or "3 messages". `noun` must form its plural with "s". */
export function formatQuantity(count: number, noun: string): string {
  return `${numberFormat.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}
