import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccounts } from '../../hooks/useAccounts';
import { isolateText } from '../../i18n/bidi';
import { formatBytes, formatNumber, joinDetails } from '../../i18n/format';
import type { Account } from '../../services/accounts/account';
import type { Chunk, Version } from '../../services/catalog/model';
import { getReplicaStatus, isChunkHeldBy } from '../../services/placement/replica-status';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Hint';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import { sumSizes } from '../../utils/bytes';
import { AccountStatusBadge } from '../accounts/AccountStatusBadge';
import { AccountIcon } from '../accounts/ProviderIcon';
import { CopiesBadge } from './CopiesBadge';

const CHUNK_PAGE_SIZE = 24;

function hasReplicaOn(chunk: Chunk, account: Account): boolean {
  return chunk.replicas.some(({ accountId }) => accountId === account.id);
}

/** Lists the accounts that hold `version`, and which of its chunks each one has. */
export function ReplicaLocations({ fileId, version }: { fileId: string; version: Version }) {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const [visibleChunkCount, setVisibleChunkCount] = useState(CHUNK_PAGE_SIZE);
  const { chunks } = version;
  const { heldCopies, requiredCopies } = getReplicaStatus(version, accounts);
  return (
    <SettingsGroup title={t('files.copies.title')}>
      <SettingsRow
        icon={Layers}
        label={t('files.heldCopies', { heldCopies, count: requiredCopies })}
        hint={
          chunks.length > 0
            ? t('files.copies.partCount', { count: chunks.length })
            : t('files.copies.emptyFile')
        }
        trailing={<CopiesBadge fileId={fileId} />}
      />
      {accounts
        .filter((account) => chunks.some((chunk) => hasReplicaOn(chunk, account)))
        .map((account) => (
          <AccountChunks
            key={account.id}
            account={account}
            chunks={chunks}
            visibleChunkCount={visibleChunkCount}
          />
        ))}
      {chunks.length > visibleChunkCount && (
        <Button
          variant="ghost"
          label={t('files.copies.showMoreParts')}
          onPress={() => setVisibleChunkCount(visibleChunkCount * 2)}
        />
      )}
    </SettingsGroup>
  );
}

interface AccountChunksProps {
  account: Account;
  chunks: Chunk[];
  visibleChunkCount: number;
}

function AccountChunks({ account, chunks, visibleChunkCount }: AccountChunksProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const listedChunks = chunks.filter((chunk) => hasReplicaOn(chunk, account));
  const heldChunks = listedChunks.filter((chunk) => isChunkHeldBy(chunk, account));
  const heldBytes = sumSizes(heldChunks);
  const coverage =
    heldChunks.length === chunks.length
      ? t('files.copies.wholeFile')
      : t('files.copies.heldParts', { heldCount: heldChunks.length, count: chunks.length });
  return (
    <View role="group" aria-label={account.label} style={styles.account}>
      <AccountIcon account={account} size={38} />
      <View style={styles.accountText}>
        <Text variant="label">{isolateText(account.label)}</Text>
        {heldChunks.length > 0 && <Hint text={joinDetails(coverage, formatBytes(heldBytes))} />}
        {heldChunks.length < listedChunks.length && (
          <Text variant="detail" color="danger">
            {t('files.copies.bad')}
          </Text>
        )}
        {account.status !== 'ok' && <AccountStatusBadge account={account} />}
        {chunks.length > 1 && (
          <View style={styles.cells}>
            {chunks.slice(0, visibleChunkCount).map((chunk) => (
              <ChunkCell key={chunk.id} chunk={chunk} account={account} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

/** A chunk that is elsewhere leaves an empty cell, so that the cells of all accounts line up. */
function ChunkCell({ chunk, account }: { chunk: Chunk; account: Account }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (!hasReplicaOn(chunk, account)) return <View style={styles.cell} />;
  const number = chunk.index + 1;
  const isHeld = isChunkHeldBy(chunk, account);
  return (
    <View
      accessible
      role="img"
      aria-label={
        isHeld ? t('files.copies.part', { number }) : t('files.copies.badPart', { number })
      }
      style={[styles.cell, { backgroundColor: isHeld ? colors.accent : colors.danger }]}
    >
      <Text variant="badge" color="onAccent">
        {formatNumber(number)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  account: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  accountText: { flex: 1, alignItems: 'flex-start', gap: 2 },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    gap: spacing.xs,
    marginTop: 6,
  },
  cell: {
    minWidth: 30,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: colors.inset,
  },
}));
