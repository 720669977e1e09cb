import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ProviderType } from '../../ports/providers';
import type { Account } from '../../services/accounts/account';
import { selectTint, type Tint } from '../../ui/theme';
import { useTheme } from '../../ui/useTheme';
import { PROVIDER_TINT_INDEXES } from './account-colors';
import { useAccountTint } from './useAccountTint';

/** Two-tone glyphs on a 24-point grid. */
const GLYPHS: Record<ProviderType, { solid: string; translucent: string }> = {
  googleDrive: {
    solid: 'M8.2 3.9 1.8 15l3.2 5.5 6.4-11.1zM9.2 15.6 6.1 21h12.7l3.1-5.4z',
    translucent: 'M9.2 3h6.2l6.5 11.3h-6.2z',
  },
  oneDrive: {
    solid: 'M9.5 19.5a3.3 3.3 0 0 1-.4-6.6 4.9 4.9 0 0 1 9.5-.4 3.5 3.5 0 0 1 .7 7z',
    translucent: 'M5.5 17.5a4.3 4.3 0 0 1-.3-8.6 5.8 5.8 0 0 1 11.2.3v8.3z',
  },
  dropbox: {
    solid:
      'M7 3 2 6.3l5 3.3 5-3.3zM17 3l-5 3.3 5 3.3 5-3.3zM7 9.6l-5 3.3 5 3.3 5-3.3zM17 9.6l-5 3.3 5 3.3 5-3.3z',
    translucent: 'm12 14.4-5 3.3 5 3.3 5-3.3z',
  },
  // Speech bubbles: Telegram's API terms forbid the use of its logo.
  telegram: {
    solid:
      'M5.5 3h8A3.5 3.5 0 0 1 17 6.5v4a3.5 3.5 0 0 1-3.5 3.5H6.5L2 17.5v-11A3.5 3.5 0 0 1 5.5 3z',
    translucent:
      'M12 8h6.5a3.5 3.5 0 0 1 3.5 3.5V22l-4.5-3.5H12A3.5 3.5 0 0 1 8.5 15v-3.5A3.5 3.5 0 0 1 12 8z',
  },
  s3: {
    solid: 'M4 8.3c1.8 1.2 4.8 1.8 8 1.8s6.2-.6 8-1.8L18 19.3c-.3 1.4-2.9 2.2-6 2.2s-5.7-.8-6-2.2z',
    translucent: 'M3.5 5.6a8.5 3.1 0 1 0 17 0 8.5 3.1 0 1 0-17 0z',
  },
  webdav: {
    solid:
      'M5.5 3.5h13A2.5 2.5 0 0 1 21 6v2.5a2.5 2.5 0 0 1-2.5 2.5h-13A2.5 2.5 0 0 1 3 8.5V6a2.5 2.5 0 0 1 2.5-2.5zM7.2 6a1.25 1.25 0 1 0 0 2.5 1.25 1.25 0 0 0 0-2.5z',
    translucent:
      'M5.5 13h13a2.5 2.5 0 0 1 2.5 2.5V18a2.5 2.5 0 0 1-2.5 2.5h-13A2.5 2.5 0 0 1 3 18v-2.5A2.5 2.5 0 0 1 5.5 13zm1.7 2.5a1.25 1.25 0 1 0 0 2.5 1.25 1.25 0 0 0 0-2.5z',
  },
};

interface ProviderIconProps {
  type: ProviderType;
  size?: number;
  /** Defaults to the provider's tint. */
  tint?: Tint;
}

export function ProviderIcon({ type, size = 44, tint }: ProviderIconProps) {
  const { categoryTints } = useTheme();
  const { color, wash } = tint ?? selectTint(categoryTints, PROVIDER_TINT_INDEXES[type]);
  const glyphSize = Math.round(size * 0.56);
  const borderRadius = Math.round(size * 0.31);
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: wash }]}
    >
      <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
        <Path d={GLYPHS[type].translucent} fill={color} fillRule="evenodd" fillOpacity={0.5} />
        <Path d={GLYPHS[type].solid} fill={color} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

interface AccountIconProps {
  account: Pick<Account, 'id' | 'type'>;
  size?: number;
}

/** The provider's glyph in the account's own colour. */
export function AccountIcon({ account, size }: AccountIconProps) {
  const getAccountTint = useAccountTint();
  return <ProviderIcon type={account.type} size={size} tint={getAccountTint(account)} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
