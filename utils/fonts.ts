import { loadAsync } from 'expo-font';
import { FONTS } from '@/constants/theme';

export const ICON_FONT = { name: 'Icons', file: require('@/assets/fonts/Icons.ttf') as number };

/** Never rejects: without its fonts the app still works in the system's. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONTS.body]: require('@/assets/fonts/Roboto-Medium.ttf'),
    [FONTS.strong]: require('@/assets/fonts/Roboto-Bold.ttf'),
    [FONTS.heavy]: require('@/assets/fonts/Roboto-Black.ttf'),
    [FONTS.display]: require('@/assets/fonts/Roboto-BlackItalic.ttf'),
    [ICON_FONT.name]: ICON_FONT.file,
  }).catch(() => {});
}
