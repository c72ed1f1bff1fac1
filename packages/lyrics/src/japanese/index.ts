export * from './inlineReading';
export * from './kana';
export * from './oldKanji';
export * from './script';
