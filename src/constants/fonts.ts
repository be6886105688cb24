import { AROneSans_400Regular } from '@expo-google-fonts/ar-one-sans/400Regular';
import { AROneSans_500Medium } from '@expo-google-fonts/ar-one-sans/500Medium';
import { AROneSans_600SemiBold } from '@expo-google-fonts/ar-one-sans/600SemiBold';
import { AROneSans_700Bold } from '@expo-google-fonts/ar-one-sans/700Bold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';

export const FONT_FILES = {
  AROneSans_400Regular,
  AROneSans_500Medium,
  AROneSans_600SemiBold,
  AROneSans_700Bold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic_600SemiBold,
  IBMPlexSansArabic_700Bold,
};
