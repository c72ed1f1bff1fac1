export * from './dates';
export * from './rules/awards';
export * from './rules/comprehension';
export * from './rules/due';
export * from './rules/grades';
export * from './rules/schedule';
export * from './rules/streak';
export * from './rules/words';
export * from './sync/actions';
export * from './sync/events';
export * from './sync/reducer';
export * from './sync/register';
export * from './sync/rows';
export * from './sync/settings';
export * from './wire/accounts';
export * from './wire/catalog';
export * from './wire/feedback';
export * from './wire/karaoke';
export * from './wire/legal';
export * from './wire/refusal';
export * from './wire/sync';
export * from './wire/uploads';

// React Native's Babel preset cannot compile `export * as`.
import * as field from './wire/fields';
export { field };
