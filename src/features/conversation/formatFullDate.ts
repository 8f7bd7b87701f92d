const fullDateFormat = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  year: 'numeric',
  month: 'long',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

export function formatFullDate(dateMs: number): string {
  return fullDateFormat.format(dateMs);
}
