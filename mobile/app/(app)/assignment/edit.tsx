export { EditorScreen as default } from '@/features/schedule/editor/EditorScreen';
