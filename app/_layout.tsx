export { ErrorScreen as ErrorBoundary } from '@bootstrap/ErrorScreen';
export { RootLayout as default, LAYOUT_SETTINGS as unstable_settings } from '@bootstrap/RootLayout';
