export { CopyScreen as default } from '@/features/copy/copy-screen';
