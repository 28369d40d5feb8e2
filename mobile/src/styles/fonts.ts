import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONTS = { Onest_400Regular, Onest_700Bold, ...Ionicons.font };
export const REGULAR_FONT = 'Onest_400Regular';
