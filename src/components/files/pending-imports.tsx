// SCAFFOLD: replaced by the account and thumbnail components.
import Cloud from 'lucide-react-native/icons/cloud';
import FileGlyph from 'lucide-react-native/icons/file';
import { useStore } from 'zustand';
import { useEngine } from '../../hooks/useEngine';
import type { Account } from '../../services/accounts/account';
import type { FileItem } from '../../services/catalog/model';
import { IconTile } from '../../ui/IconTile';

export const FileThumbnail = ({ size }: { file: FileItem; size?: number }) => (
  <IconTile icon={FileGlyph} size={size} />
);
export const ProviderIcon = ({ size }: { type: Account['type']; size: number }) => (
  <IconTile icon={Cloud} size={size} />
);
export const AccountStatusBadge = (_props: { account: Account }) => null;
export const useAccounts = () => useStore(useEngine().accounts.store, (state) => state.accounts);
