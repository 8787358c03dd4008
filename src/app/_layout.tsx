export { CrashScreen as ErrorBoundary } from '@/navigation/error-screens';
export { RootLayout as default } from '@/navigation/root-layout';

/** A modal opened by a link has the tabs underneath it. */
export const unstable_settings = { anchor: '(tabs)' };
