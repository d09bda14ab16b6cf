import {Inter_400Regular} from '@expo-google-fonts/inter/400Regular';
import {Inter_600SemiBold} from '@expo-google-fonts/inter/600SemiBold';
import {Montserrat_600SemiBold} from '@expo-google-fonts/montserrat/600SemiBold';
import {Montserrat_700Bold} from '@expo-google-fonts/montserrat/700Bold';
import {Oswald_500Medium} from '@expo-google-fonts/oswald/500Medium';
import {loadAsync} from 'expo-font';

export function loadFonts() {
  return loadAsync({
    Inter_400Regular,
    Inter_600SemiBold,
    Montserrat_600SemiBold,
    Montserrat_700Bold,
    Oswald_500Medium,
  });
}
