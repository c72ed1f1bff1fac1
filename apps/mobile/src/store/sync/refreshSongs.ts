import { MAX_REVISION_CHECK } from '@hansojeol/study';
import { chunk } from 'es-toolkit/array';
import { fetchSong } from '../actions/songs';
import { songDisk } from '../disk/songDisk';
import { selectSetList } from '../selectors/setList';
import type { Thunk } from '../thunk';

/**
 * Replaces cached songs that were republished or taken down, and downloads the set list's,
 * which must open with no signal.
 */
export const refreshSongs = (): Thunk<Promise<void>> => async (dispatch, getState, services) => {
  const disk = songDisk(services);
  const held = new Map(disk.list().map(({ id, revision }) => [id, revision]));
  for (const { id, revision } of selectSetList(getState())) {
    held.set(id, Math.min(held.get(id) ?? 0, revision));
  }
  for (const ids of chunk([...held.keys()], MAX_REVISION_CHECK)) {
    const current = await services.backend.songRevisions(ids);
    for (const id of ids) {
      if (current[id] === undefined) disk.remove(id);
      else if (current[id] !== held.get(id)) await dispatch(fetchSong(id));
    }
  }
};
