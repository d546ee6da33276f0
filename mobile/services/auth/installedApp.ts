/** Hands a sign-in link over to the installed app. Undefined where there is no other app to open. */
export const openInInstalledApp: ((token: string) => Promise<unknown>) | undefined = undefined;
