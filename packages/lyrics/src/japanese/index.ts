export * from './inlineReading';
export * from './kana';
export * from './numerals';
export * from './oldKanji';
export * from './script';
