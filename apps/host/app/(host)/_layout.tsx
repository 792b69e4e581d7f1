export { HostLayout as default } from '@/features/shell/layouts';
