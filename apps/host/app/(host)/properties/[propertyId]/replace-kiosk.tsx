export { ReplaceKioskScreen as default } from '@/features/kiosk/replace-kiosk-screen';
