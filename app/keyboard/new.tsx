export { KeyboardEditorScreen as default } from '@/components/keyboards/KeyboardEditorScreen';
