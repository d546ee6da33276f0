import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

/** Imported one by one, since each package's index would bundle every font that it has. */
export const fontFiles = { NotoSans_400Regular, NotoSans_600SemiBold, NotoSans_700Bold, ...Ionicons.font };
