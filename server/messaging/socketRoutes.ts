import type { Routes } from '../http/routes';

export const socketRoutes: Routes = () => {};
