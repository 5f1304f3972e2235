import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import { Oswald_700Bold } from '@expo-google-fonts/oswald/700Bold';

export const FONT_ASSETS = {
  Archivo_400Regular,
  Archivo_600SemiBold,
  BarlowCondensed_600SemiBold,
  BarlowCondensed_700Bold,
  Oswald_600SemiBold,
  Oswald_700Bold,
};
