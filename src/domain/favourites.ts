interface FavouriteChange {
  questionId: string;
  favourite: boolean;
}

/** Returns the flagged question ids after `changes`, oldest flag first. */
export function applyFavouriteChanges(
  favouriteIds: readonly string[],
  changes: readonly FavouriteChange[],
): string[] {
  const ids = new Set(favouriteIds);
  for (const { questionId, favourite } of changes) {
    if (favourite) {
      ids.add(questionId);
    } else {
      ids.delete(questionId);
    }
  }
  return [...ids];
}
