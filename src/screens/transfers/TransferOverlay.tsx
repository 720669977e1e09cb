import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { TransferRow } from '../../components/transfers/TransferRow';
import { useEngine } from '../../hooks/useEngine';
import { formatDuration, formatPercent, joinDetails } from '../../i18n/format';
import type { AppRoute } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCurrentRoute } from '../../navigation/useCurrentRoute';
import { MAX_PARALLEL_PARTS } from '../../services/settings/pool-settings';
import { getProgress } from '../../services/transfers/transfer';
import { Button } from '../../ui/Button';
import { FloatingOverlay } from '../../ui/FloatingOverlay';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { layoutStyles } from '../../ui/layout-styles';
import { Ring } from '../../ui/Ring';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import { describeQueue } from './describe-queue';
import { useMobileDataPrompt } from './useMobileDataPrompt';
import { useOverlayState, type OverlayState } from './useOverlayState';
import { useQueueState, type QueueState } from './useQueueState';
import { useTransferGroups } from './useTransferGroups';

const ROWS_PER_GROUP = 6;
/** These screens show transfers themselves, or need their whole height. */
const ROUTES_WITHOUT_OVERLAY: AppRoute['name'][] = [
  'Transfers',
  'Onboarding',
  'AddAccount',
  'Preview',
];

export function TransferOverlay() {
  const route = useCurrentRoute();
  const overlay = useOverlayState();
  useMobileDataPrompt();
  if (overlay.isHidden || !route || ROUTES_WITHOUT_OVERLAY.includes(route.name)) return null;
  return <OverlayCard overlay={overlay} />;
}

function OverlayCard({ overlay }: { overlay: OverlayState }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const queue = useQueueState();
  const [isExpanded, setIsExpanded] = useState(false);
  const { summary, pendingCount, timeLeftMs } = queue;
  if (queue.unfinishedCount + summary.counts.done === 0) return null;

  const { icon, tone, text } = describeQueue(queue, overlay.hasUnderReplicatedUpload);
  const isRunning = tone === 'accent';
  return (
    <FloatingOverlay>
      <View style={styles.bar}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.summary, isNarrow && styles.narrowSummary]}
        >
          {isRunning ? (
            <View aria-hidden>
              <Ring
                progress={getProgress(summary)}
                size={22}
                thickness={3}
                label={t('transfers.overallProgress')}
              />
            </View>
          ) : (
            <Icon icon={icon} size={22} color={tones[tone].color} />
          )}
          <View style={layoutStyles.fill}>
            <Text variant="small" weight={600} numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {text}
            </Text>
            {isRunning && (
              <Text
                variant="badge"
                weight={500}
                color="secondary"
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
              >
                {joinDetails(
                  formatPercent(getProgress(summary)),
                  timeLeftMs !== null &&
                    t('transfers.timeLeft', { duration: formatDuration(timeLeftMs) }),
                )}
              </Text>
            )}
          </View>
          <Icon icon={isExpanded ? ChevronDown : ChevronUp} color={tones.neutral.color} />
        </Touchable>
        {pendingCount > 0 && (
          <IconButton
            icon={queue.isPaused ? Play : Pause}
            iconSize={20}
            tone="accent"
            label={queue.isPaused ? t('transfers.resumeAll') : t('transfers.pauseAll')}
            onPress={queue.togglePause}
          />
        )}
        {pendingCount === 0 && summary.counts.failed > 0 && (
          <IconButton
            icon={RotateCcw}
            iconSize={20}
            tone="accent"
            label={t('transfers.retryAll')}
            onPress={queue.retryFailed}
          />
        )}
        <IconButton
          icon={X}
          iconSize={20}
          tone="neutral"
          label={t('transfers.overlay.hide')}
          onPress={overlay.hideOverlay}
        />
      </View>
      {isRunning && overlay.isBoostOffered && <BoostOffer onDecline={overlay.declineBoost} />}
      {isExpanded && <OverlayDetails queue={queue} />}
    </FloatingOverlay>
  );
}

function BoostOffer({ onDecline }: { onDecline: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { settings } = useEngine();
  if (useStore(settings.store, (state) => state.boost)) return null;
  return (
    <ScrollView aria-live="polite" contentContainerStyle={styles.offer}>
      <Text variant="detail">{t('transfers.boost.offer', { count: MAX_PARALLEL_PARTS })}</Text>
      <View style={styles.offerButtons}>
        <Button
          size="small"
          variant="ghost"
          label={t('common.notNow')}
          onPress={onDecline}
          style={styles.offerButton}
        />
        <Button
          size="small"
          icon={Zap}
          label={t('transfers.boost.accept')}
          onPress={() => settings.update({ boost: true })}
          style={styles.offerButton}
        />
      </View>
    </ScrollView>
  );
}

function OverlayDetails({ queue }: { queue: QueueState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const transferIds = useTransferGroups(ROWS_PER_GROUP).flatMap((group) => group.ids);
  return (
    <>
      <ScrollView tabIndex={0} style={styles.list} contentContainerStyle={styles.listContent}>
        {transferIds.map((transferId) => (
          <TransferRow key={transferId} transferId={transferId} />
        ))}
      </ScrollView>
      <View style={styles.links}>
        {queue.canUseMobileData && (
          <Button
            variant="ghost"
            size="small"
            label={t('transfers.mobileData.confirm')}
            onPress={queue.requestMobileData}
          />
        )}
        <Button
          variant="ghost"
          size="small"
          label={t('transfers.overlay.openTransfers')}
          onPress={() => navigation.navigate('Transfers')}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
  },
  narrowSummary: { gap: spacing.sm, paddingStart: spacing.md, paddingEnd: 0 },
  offer: {
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  offerButtons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  offerButton: { flexGrow: 1, maxWidth: '100%' },
  list: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
  listContent: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
}));
