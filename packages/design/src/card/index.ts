export { cardSvg, emblemSvg, storySvg } from './card';
export { coverSong } from './coverSong';
export { CARD_RADIUS, CARD_SIZE, type CardFace } from './face';
export { GRADE_LOOKS, KIND_NAMES, SIGNATURE_INK, SIGNATURE_SIDE, STAGE } from './looks';
export { sharePath, storyPath } from './paths';
