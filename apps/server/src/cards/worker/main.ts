import sharp from 'sharp';
import { createTaskHandler } from '../../workers/taskHandler';
import { renderCard } from './render';
import { normaliseSignature } from './signature';

// No input repeats, so libvips' operation cache would only hold memory.
sharp.cache(false);

const tasks = { renderCard, normaliseSignature };

export type ImageTasks = typeof tasks;

export default createTaskHandler(tasks);
