export { OccasionEditorScreen as default } from '@/features/occasions/occasion-editor-screen';
