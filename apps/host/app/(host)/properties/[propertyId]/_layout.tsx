export { PropertyLayout as default } from '@/features/shell/layouts';
