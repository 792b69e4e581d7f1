export { RootLayout as default } from '@/features/shell/layouts';
export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
