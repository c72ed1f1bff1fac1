import { Hono } from 'hono';
import type { Services } from '../services';

export const cardRoutes: (services: Services) => Hono = () => new Hono();
