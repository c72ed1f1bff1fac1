export { buildRelease as default } from '../../../dev/preview/release';
