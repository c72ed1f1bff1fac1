import { Hono } from 'hono';
import type { Services } from '../services';
import { fontRoutes } from './fonts';

export const pageRoutes: (services: Services) => Hono = () => new Hono().route('/', fontRoutes());
