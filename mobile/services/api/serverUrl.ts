/** With no trailing slash. Empty in a build that was given no address, which the sign-in screen says. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim().replace(/\/+$/, '');
