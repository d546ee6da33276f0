import { router } from 'expo-router';

export const callPath = (id: string): `/call/${string}` => `/call/${id}`;
export const reviewPath = (id: string): `/call/${string}/review` => `/call/${id}/review`;
export const signOffPath = (id: string): `/call/${string}/sign-off` => `/call/${id}/sign-off`;

export const returnToToday = (): void => router.dismissTo('/today');
