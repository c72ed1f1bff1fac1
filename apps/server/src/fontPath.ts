import { createRequire } from 'node:module';
import { fontFiles } from '@hansojeol/design/tokens';

const { resolve } = createRequire(import.meta.url);

export const fontPath = (face: string) => resolve(`@hansojeol/design/fonts/${fontFiles[face]}`);
