export { HorseEditorScreen as default } from '@/features/horse-management/presentation/horse-editor-screen';
