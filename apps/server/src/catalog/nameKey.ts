/** Two titles, or two artists, are the same when only width, case or spacing differs. */
export const nameKey = (name: string) => name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
