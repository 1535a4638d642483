// Each weight comes from its own entry point; the package's index would bundle all eighteen.
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';

export const fonts = { Poppins_400Regular, Poppins_500Medium, Poppins_700Bold };
