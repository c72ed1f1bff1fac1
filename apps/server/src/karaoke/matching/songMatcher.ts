import { uniq } from 'es-toolkit';
import { nameKey } from '../../catalog/nameKey';
import { creditKeysOf, creditLikeness, type CreditKeys } from './credits';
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
  credit: CreditKeys;
}

const MOST_CANDIDATES = 5;

const keysOf = ({ title, artist, aliases = [], artistAliases = [] }: Named): Keys => ({
  spelling: nameKey(splitTitle(title).title),
  titles: [title, ...aliases].map(titleKeysOf),
  credit: creditKeysOf([artist, ...artistAliases]),
});

function titleLikeness(a: Keys, b: Keys): number {
  if (a.spelling === b.spelling) return 2;
  return a.titles.some(ours => b.titles.some(theirs => isSameTitle(ours, theirs))) ? 1 : 0;
}

const shelf = (title: string, name: string) => `${title}\n${name}`;
const ANY = '';
const CUT_OFF = ' cut off';

/** Tells which of its songs a title and an artist mean, in a time that does not grow with them. */
export class SongMatcher<Song extends Named> {
  private readonly shelves = new Map<string, { song: Song; keys: Keys }[]>();

  constructor(songs: Song[]) {
    for (const song of songs) this.add(song);
  }

  add(song: Song): Song {
    const entry = { song, keys: keysOf(song) };
    const { titles, credit } = entry.keys;
    const mains = titles.flatMap(({ main, isCutOff }) => (isCutOff ? [main, CUT_OFF] : main));
    for (const title of uniq([...mains, ANY])) {
      for (const name of [...credit.everyone, ANY]) {
        const entries = this.shelves.get(shelf(title, name));
        if (entries) entries.push(entry);
        else this.shelves.set(shelf(title, name), [entry]);
      }
    }
    return song;
  }

  /**
   * `same` are the songs that it may be, likeliest first.
   * `namesakes` share only the title: a cover, another version, or the artist in another script.
   */
  find(wanted: Named) {
    const keys = keysOf(wanted);
    const on = (title: string, name: string) => this.shelves.get(shelf(title, name)) ?? [];
    const mains = keys.titles.map(({ main, isCutOff }) => (isCutOff ? ANY : main));
    const near = [...mains, CUT_OFF].flatMap(title =>
      keys.credit.everyone.flatMap(name => on(title, name)),
    );
    const rated = uniq(near)
      .map(({ song, keys: theirs }) => ({
        song,
        likeness: titleLikeness(keys, theirs) * creditLikeness(keys.credit, theirs.credit),
      }))
      .filter(({ likeness }) => likeness > 0)
      .sort((a, b) => b.likeness - a.likeness);
    const songsOf = (entries: { song: Song }[]) => entries.map(({ song }) => song);
    return {
      same: songsOf(rated),
      namesakes: songsOf(
        keys.titles.flatMap(({ main }) => on(main, ANY).slice(0, MOST_CANDIDATES)),
      ),
    };
  }
}
