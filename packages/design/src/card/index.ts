export { cardSvg, imageSides } from './card';
export { coverSong } from './coverSong';
export { emblemSvg } from './emblem';
export { CARD_RADIUS, CARD_SIZE, type CardFace } from './face';
export { GRADE_LOOKS, SIGNATURE_INK, SIGNATURE_SIDE, STAGE } from './looks';
export { imagePath, sharePath, storyPath, type CardImageName } from './paths';
export { PREVIEW, previewSvg, STORY, storySvg } from './posters';
export { CARD_FONTS } from './text/lettering';
export { achievement, cardName, TAGLINE } from './wording';
