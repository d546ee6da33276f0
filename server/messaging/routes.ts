import type { Routes } from '../http/routes';

export const messagingRoutes: Routes = () => {};
