export { SetEditorScreen as default } from '@/components/sets/SetEditorScreen';
