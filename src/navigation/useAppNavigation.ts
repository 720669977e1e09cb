import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from './routes';

/** In a sheet, a dialog or an overlay, the stack's own methods (`push`, `replace`) are absent. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
