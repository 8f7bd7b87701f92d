const ACCOUNT_COLOR_COUNT = 8;

function capitalizeWord(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Names an account after its domain ("Harbor"), or its local part if that name is taken. */
export function suggestShortName(email: string, usedNames: string[]): string {
  const [localPart = '', domain = ''] = email.split('@');
  const candidates = [capitalizeWord(domain.split('.')[0] ?? ''), capitalizeWord(localPart)];
  return candidates.find((name) => name && !usedNames.includes(name)) ?? email;
}

/** Returns the first of the least used colours. */
export function suggestColorIndex(usedIndexes: number[]): number {
  const useCounts = Array.from(
    { length: ACCOUNT_COLOR_COUNT },
    (_, index) => usedIndexes.filter((used) => used === index).length,
  );
  return useCounts.indexOf(Math.min(...useCounts));
}
