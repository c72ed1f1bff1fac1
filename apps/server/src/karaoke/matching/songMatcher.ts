import { uniq } from 'es-toolkit';
import { nameKey } from '../../catalog/nameKey';
import { BY_GUEST, creditKeysOf, creditLikeness, type CreditKeys } from './credits';
import { isSameTitle, splitTitle, titleKeysOf, type TitleKeys } from './titles';

export interface Named {
  title: string;
  artist: string;
  aliases?: string[];
  artistAliases?: string[];
}

interface Keys {
  spelling: string;
  titles: TitleKeys[];
  credits: CreditKeys[];
}

const MOST_CANDIDATES = 5;

const keysOf = ({ title, artist, aliases = [], artistAliases = [] }: Named): Keys => ({
  spelling: nameKey(splitTitle(title).title),
  titles: [title, ...aliases].map(titleKeysOf),
  credits: uniq([artist, ...artistAliases]).map(creditKeysOf),
});

const everyoneIn = ({ credits }: Keys) => uniq(credits.flatMap(credit => credit.everyone));

function likenessOf(a: Keys, b: Keys) {
  const isSameSpelling = a.spelling === b.spelling;
  if (
    !isSameSpelling &&
    !a.titles.some(ours => b.titles.some(theirs => isSameTitle(ours, theirs)))
  ) {
    return 0;
  }
  const credit = Math.max(
    ...a.credits.flatMap(ours => b.credits.map(theirs => creditLikeness(ours, theirs))),
  );
  return credit > BY_GUEST && isSameSpelling ? credit + 0.5 : credit;
}

// Songs are shelved by a title and one name in their credit. No key is empty or has a space.
const shelf = (title: string, name: string) => `${title}\n${name}`;
const ANY = '';
const CUT_OFF = 'cut off';

/** Tells which of its songs a title and an artist mean, in a time that does not grow with them. */
export class SongMatcher<Song extends Named> {
  private readonly shelves = new Map<string, { song: Song; keys: Keys }[]>();

  constructor(songs: Song[]) {
    for (const song of songs) this.add(song);
  }

  add(song: Song): Song {
    const entry = { song, keys: keysOf(song) };
    const mains = entry.keys.titles.flatMap(({ main, isCutOff }) =>
      isCutOff ? [main, CUT_OFF] : main,
    );
    for (const name of [...everyoneIn(entry.keys), ANY]) {
      for (const title of uniq([...mains, ANY])) {
        const entries = this.shelves.get(shelf(title, name));
        if (entries) entries.push(entry);
        else this.shelves.set(shelf(title, name), [entry]);
      }
    }
    return song;
  }

  /**
   * `same` are the songs that it is, likeliest first. `namesakes` share the title and may be
   * anything: a cover, another version, or the same song with its artist in another script.
   */
  find(wanted: Named): { same: Song[]; namesakes: Song[] } {
    const keys = keysOf(wanted);
    const on = (title: string, name: string) => this.shelves.get(shelf(title, name)) ?? [];
    const mains = [...keys.titles.map(({ main, isCutOff }) => (isCutOff ? ANY : main)), CUT_OFF];
    const rated = uniq(everyoneIn(keys).flatMap(name => mains.flatMap(title => on(title, name))))
      .map(entry => ({ song: entry.song, likeness: likenessOf(keys, entry.keys) }))
      .filter(({ likeness }) => likeness > 0)
      .sort((a, b) => b.likeness - a.likeness);
    // Two producers may each have a song of this title for the same singer.
    const isAmbiguous = rated.filter(({ likeness }) => likeness === BY_GUEST).length > 1;
    const same = rated.filter(({ likeness }) => likeness > BY_GUEST || !isAmbiguous);
    const namesakes = keys.titles.flatMap(({ main }) => on(main, ANY).slice(0, MOST_CANDIDATES));
    return { same: same.map(({ song }) => song), namesakes: namesakes.map(({ song }) => song) };
  }
}

export const isSameSong = (a: Named, b: Named) =>
  (a.title === b.title && a.artist === b.artist) || likenessOf(keysOf(a), keysOf(b)) > 0;
