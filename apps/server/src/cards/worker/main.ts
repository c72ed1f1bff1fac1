import sharp from 'sharp';
import { encodeArtwork } from '../../catalog/encodeArtwork';
import { createTaskHandler } from '../../workers/taskHandler';
import { renderCard } from './render';
import { normaliseSignature } from './signature';

// No input repeats, so libvips' operation cache would only hold memory.
sharp.cache(false);

const tasks = { renderCard, normaliseSignature, encodeArtwork };

export type ImageTasks = typeof tasks;

export default createTaskHandler(tasks);
