import { replaceEqualDeep } from '@tanstack/react-query';
import { applyFavouriteChanges } from '../../domain/favourites';
import type { Schemas } from '../api/Api';
import { toTestSession } from '../api/conversions';
import type { UserValues } from '../storage/userData';
import type { UserDataChange, UserRepository } from '../storage/UserRepository';

function isDeepEqual(left: unknown, right: unknown): boolean {
  return replaceEqualDeep(left, right) === left;
}

function pickChangedValues(
  previous: UserValues,
  next: UserValues,
): Partial<UserValues> {
  const names = Object.keys(next) as (keyof UserValues)[];
  return Object.fromEntries(
    names
      .filter(name => !isDeepEqual(previous[name], next[name]))
      .map(name => [name, next[name]]),
  );
}

/**
 * Returns the change that saves `page`, or null if there is none. Records equal to the local ones
 * are left out, so the echo of this device's own answer does not recompute the stats.
 */
export function buildPageChange(
  page: Schemas['ProgressPage'],
  local: UserRepository,
): UserDataChange | null {
  const sessions = page.sessions
    .map(toTestSession)
    .filter(session => !isDeepEqual(local.sessions.get(session.id), session));
  const deletedSessionIds = page.deletedSessionIds.filter(sessionId =>
    local.sessions.has(sessionId),
  );
  const { favourites, preferences, rank, syncState } = local.values;
  const values = pickChangedValues(local.values, {
    favourites: applyFavouriteChanges(favourites, page.favourites),
    preferences: page.preferences ?? preferences,
    rank: deletedSessionIds.length > 0 ? null : rank,
    syncState: {
      revision: page.revision,
      isRestored: syncState.isRestored || !page.hasMore,
    },
  });
  if (sessions.length > 0 || deletedSessionIds.length > 0) {
    return { sessions, deletedSessionIds, values, invalidatesStats: true };
  }
  return Object.keys(values).length > 0 ? { values } : null;
}
