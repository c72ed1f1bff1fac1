import { Hono } from 'hono';
import type { Services } from '../services';

export const feedbackRoutes: (services: Services) => Hono = () => new Hono();
