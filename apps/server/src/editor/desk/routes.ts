import { Hono } from 'hono';
import type { Services } from '../../services';

export const deskRoutes: (services: Services) => Hono = () => new Hono();
