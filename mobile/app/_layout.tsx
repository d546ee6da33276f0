export { CrashScreen as ErrorBoundary } from '@/features/crash/CrashScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';
