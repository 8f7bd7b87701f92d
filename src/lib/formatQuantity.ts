/** Returns "1 message" or "3 messages". `noun` must form its plural with "s". */
export function formatQuantity(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}
