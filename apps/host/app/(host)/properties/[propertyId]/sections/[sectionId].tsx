export { SectionEditorScreen as default } from '@/features/sections/section-editor-screen';
