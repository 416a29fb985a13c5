import type { Route } from './http/route';

export const cloudRoutes: Route[] = [];
