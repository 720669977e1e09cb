import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_500Medium } from '@expo-google-fonts/noto-sans-arabic/500Medium';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSansHebrew_400Regular } from '@expo-google-fonts/noto-sans-hebrew/400Regular';
import { NotoSansHebrew_500Medium } from '@expo-google-fonts/noto-sans-hebrew/500Medium';
import { NotoSansHebrew_600SemiBold } from '@expo-google-fonts/noto-sans-hebrew/600SemiBold';
import { NotoSansHebrew_700Bold } from '@expo-google-fonts/noto-sans-hebrew/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { loadAsync, type FontSource } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { Script } from '../i18n/languages';
import type { FontWeight } from './tokens';

const FONT_ASSETS: Record<Exclude<Script, 'cjk'>, Record<FontWeight, FontSource>> = {
  latin: {
    400: Inter_400Regular,
    500: Inter_500Medium,
    600: Inter_600SemiBold,
    700: Inter_700Bold,
  },
  arabic: {
    400: NotoSansArabic_400Regular,
    500: NotoSansArabic_500Medium,
    600: NotoSansArabic_600SemiBold,
    700: NotoSansArabic_700Bold,
  },
  hebrew: {
    400: NotoSansHebrew_400Regular,
    500: NotoSansHebrew_500Medium,
    600: NotoSansHebrew_600SemiBold,
    700: NotoSansHebrew_700Bold,
  },
  devanagari: {
    400: NotoSansDevanagari_400Regular,
    500: NotoSansDevanagari_500Medium,
    600: NotoSansDevanagari_600SemiBold,
    700: NotoSansDevanagari_700Bold,
  },
};

/** Scripts with marks above and below the letters need taller lines. */
export const LINE_HEIGHT_RATIOS: Record<Script, number> = {
  latin: 1.3,
  arabic: 1.65,
  hebrew: 1.35,
  devanagari: 1.5,
  cjk: 1.4,
};

function getFontFamily(script: Script, weight: FontWeight): string {
  return `tarn-${script}-${weight}`;
}

/** A bundled font has one family for each weight. */
export function getFontStyle(script: Script, weight: FontWeight): TextStyle {
  return script === 'cjk' ? { fontWeight: weight } : { fontFamily: getFontFamily(script, weight) };
}

export async function loadFonts(script: Script): Promise<void> {
  if (script === 'cjk') return;
  const weights: FontWeight[] = [400, 500, 600, 700];
  await loadAsync(
    Object.fromEntries(
      weights.map((weight) => [getFontFamily(script, weight), FONT_ASSETS[script][weight]]),
    ),
  );
}
