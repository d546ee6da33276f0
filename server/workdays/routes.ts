import type { Routes } from '../http/routes';

export const workdayRoutes: Routes = () => {};
