export { kanjiGlosses } from './kanjiGlosses';
