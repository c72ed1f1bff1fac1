import { Hono } from 'hono';
import type { Services } from '../services';

export const karaokeRoutes: (services: Services) => Hono = () => new Hono();
