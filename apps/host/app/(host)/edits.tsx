export { EditsScreen as default } from '@/features/sync/edits-screen';
