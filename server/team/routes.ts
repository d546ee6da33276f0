import type { Routes } from '../http/routes';

export const teamRoutes: Routes = () => {};
