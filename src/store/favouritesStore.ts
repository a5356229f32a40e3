import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyFavouriteChanges } from '../domain/favourites';
import type { UserRepository } from '../services/storage/UserRepository';

export interface FavouritesState {
  /** Oldest flag first. */
  favouriteIds: ReadonlySet<string>;
  setFavourite: (questionId: string, favourite: boolean) => Promise<void>;
}

export type FavouritesStore = StoreApi<FavouritesState>;

export function createFavouritesStore(
  repository: UserRepository,
): FavouritesStore {
  const store = createStore<FavouritesState>()(() => ({
    favouriteIds: new Set(repository.values.favourites),
    setFavourite: (questionId, favourite) =>
      repository.update(() => ({
        values: {
          favourites: applyFavouriteChanges(repository.values.favourites, [
            { questionId, favourite },
          ]),
        },
        queuedWrites: [{ type: 'favourite', questionId, favourite }],
      })),
  }));

  repository.addChangeListener(({ values }) => {
    if (values?.favourites) {
      store.setState({ favouriteIds: new Set(values.favourites) });
    }
  });
  return store;
}
