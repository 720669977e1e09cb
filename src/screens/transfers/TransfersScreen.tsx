import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import UploadIcon from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoAccountsState } from '../../components/accounts/NoAccountsState';
import { FileList } from '../../components/files/FileList';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { TransferCard } from '../../components/transfers/TransferCard';
import { useHasAccounts } from '../../hooks/useAccounts';
import { useEngine } from '../../hooks/useEngine';
import { useUpload } from '../../hooks/useUpload';
import { ROOT_FOLDER_ID } from '../../services/catalog/model';
import { Button, type ButtonAction } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { spacing } from '../../ui/tokens';
import { QueueNotices } from './QueueNotices';
import { QueueSummary } from './QueueSummary';
import { useQueueState } from './useQueueState';
import { useTransferGroups, type GroupState } from './useTransferGroups';

/** Each group grows by this many rows at a time, so that the list's cost ignores the queue's length. */
const PAGE_LENGTH = 50;

const GROUP_TITLE_KEYS = {
  running: 'transfers.groups.running',
  failed: 'transfers.groups.failed',
  paused: 'transfers.groups.paused',
  queued: 'transfers.groups.queued',
  done: 'transfers.groups.done',
} as const;

type ListRow =
  | { type: 'title'; key: GroupState; totalCount: number }
  | { type: 'transfer'; key: string }
  | { type: 'more'; key: string; remainingCount: number };

export function TransfersScreen() {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_LENGTH);
  const rows = useTransferGroups(limit).flatMap(({ state, ids, totalCount }) => {
    const groupRows: ListRow[] = ids.map((key) => ({ type: 'transfer', key }));
    const remainingCount = totalCount - ids.length;
    groupRows.unshift({ type: 'title', key: state, totalCount });
    if (ids.length === limit && remainingCount > 0)
      groupRows.push({ type: 'more', key: `${state}-more`, remainingCount });
    return groupRows;
  });

  const header = <Header title={t('routes.transfers')} />;
  if (rows.length === 0) {
    return (
      <Screen header={header}>
        <QueueNotices />
        <NoTransfersState />
      </Screen>
    );
  }

  function renderRow(row: ListRow) {
    if (row.type === 'transfer') return <TransferCard transferId={row.key} />;
    if (row.type === 'title') return <GroupTitle state={row.key} totalCount={row.totalCount} />;
    return (
      <Button
        variant="ghost"
        size="small"
        label={t('transfers.showMore', { remaining: row.remainingCount })}
        onPress={() => setLimit(limit + PAGE_LENGTH)}
      />
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <FileList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        ListHeaderComponent={ListHeader}
        ListFooterComponent={<PermissionNotice kind="notifications" />}
        ListFooterComponentStyle={styles.row}
      />
    </Screen>
  );
}

function ListHeader() {
  return (
    <View style={styles.listHeader}>
      <QueueNotices />
      <QueueSummary />
    </View>
  );
}

function GroupTitle({ state, totalCount }: { state: GroupState; totalCount: number }) {
  const { t } = useTranslation();
  const { list } = useEngine().transfers;
  const { retryFailed } = useQueueState();
  const actions: Partial<Record<GroupState, ButtonAction>> = {
    failed: { label: t('transfers.retryAll'), onPress: retryFailed },
    done: { label: t('common.clear'), onPress: () => list.clearFinished() },
  };
  return (
    <View style={styles.groupTitle}>
      <SectionTitle
        title={t(GROUP_TITLE_KEYS[state], { total: totalCount })}
        action={actions[state]}
      />
    </View>
  );
}

function NoTransfersState() {
  const { t } = useTranslation();
  const { pickAndUploadFiles } = useUpload();
  if (!useHasAccounts()) return <NoAccountsState />;
  return (
    <EmptyState
      icon={ArrowDownUp}
      title={t('transfers.emptyTitle')}
      message={t('transfers.emptyMessage')}
      action={{
        icon: UploadIcon,
        label: t('common.upload'),
        onPress: () => pickAndUploadFiles(ROOT_FOLDER_ID),
      }}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingVertical: spacing.sm, paddingHorizontal: spacing.list },
  row: { paddingBottom: spacing.md, paddingHorizontal: spacing.list },
  groupTitle: { paddingTop: spacing.md },
});
