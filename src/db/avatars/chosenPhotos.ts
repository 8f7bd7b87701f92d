import { eq } from 'drizzle-orm';

import type { Queryable } from '../database';
import { chosenPhotos, type ChosenPhoto } from '../schema/avatars';

export async function listChosenPhotos(db: Queryable): Promise<ChosenPhoto[]> {
  return db.select().from(chosenPhotos);
}

/** Sets the photo of `email`, or removes it if `path` is null. Returns the previous path. */
export async function replaceChosenPhoto(
  tx: Queryable,
  email: string,
  path: string | null,
): Promise<string | null> {
  const [previous] = await tx.delete(chosenPhotos).where(eq(chosenPhotos.email, email)).returning();
  if (path !== null) await tx.insert(chosenPhotos).values({ email, path });
  return previous?.path ?? null;
}
