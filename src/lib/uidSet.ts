/** Writes IMAP UIDs as a UID set, with each run of consecutive values as "first:last". */
export function compressUids(uids: string[]): string[] {
  const ranges: { first: number; last: number }[] = [];
  for (const uid of uids.map(Number).sort((left, right) => left - right)) {
    const range = ranges.at(-1);
    if (range && uid <= range.last + 1) range.last = uid;
    else ranges.push({ first: uid, last: uid });
  }
  return ranges.map(({ first, last }) => (first === last ? `${first}` : `${first}:${last}`));
}

/** Takes the result of `compressUids`. */
export function getHighestUid(uidSet: string[]): number | undefined {
  const highestUid = uidSet.at(-1)?.split(':').at(-1);
  return highestUid === undefined ? undefined : Number(highestUid);
}
