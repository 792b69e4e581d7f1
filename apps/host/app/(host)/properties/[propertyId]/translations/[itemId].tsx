export { TranslationEditorScreen as default } from '@/features/translations/translation-editor-screen';
