export { PalettePickerScreen as default } from '@/components/palette/PalettePickerScreen';
