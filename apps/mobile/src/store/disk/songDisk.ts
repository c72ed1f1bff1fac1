import type { SongDetail } from '@hansojeol/study';
import type { Services } from '../../device/services';
import { idsUnder, readJson, writeJson } from './json';

/** MMKV holds everything in memory; this many songs come to about 10 MB. */
export const MOST_CACHED_SONGS = 150;

interface Opened {
  revision: number;
  at: number;
}

/** Lyrics for reading offline, shared by every account on the phone. */
export function songDisk({ openStorage, clock }: Pick<Services, 'openStorage' | 'clock'>) {
  const store = openStorage('content.v1');

  const list = () =>
    idsUnder(store, 'lyrics/').map(id => ({
      id,
      revision: 0,
      at: 0,
      ...readJson<Opened>(store, `opened/${id}`),
    }));

  function remove(id: string) {
    store.remove(`lyrics/${id}`);
    store.remove(`opened/${id}`);
  }

  return {
    list,
    remove,
    read(id: string) {
      const song = readJson<SongDetail>(store, `lyrics/${id}`);
      return song?.id === id && Array.isArray(song.lines) ? song : undefined;
    },
    /** Makes room by dropping the songs opened longest ago, but never a pinned one. */
    save(song: SongDetail, isPinned: (id: string) => boolean) {
      const others = list().filter(({ id }) => id !== song.id && !isPinned(id));
      for (const { id } of others.sort((a, b) => b.at - a.at).slice(MOST_CACHED_SONGS - 1)) {
        remove(id);
      }
      try {
        writeJson(store, `lyrics/${song.id}`, song);
        writeJson(store, `opened/${song.id}`, { revision: song.revision, at: clock.now() });
      } catch {
        // On a full phone the song is still shown; only an outdated copy must not stay.
        remove(song.id);
      }
    },
    clear: () => store.clearAll(),
  };
}
