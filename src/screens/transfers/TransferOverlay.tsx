import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration, formatPercent, joinDetails } from '../../i18n/format';
import type { AppRoute } from '../../navigation/routes';
import { useCurrentRoute } from '../../navigation/useCurrentRoute';
import { getProgress } from '../../services/transfers/transfer';
import { FloatingOverlay } from '../../ui/FloatingOverlay';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { layoutStyles } from '../../ui/layout-styles';
import { Ring } from '../../ui/Ring';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { useTheme } from '../../ui/useTheme';
import { BoostOffer } from './BoostOffer';
import { OverlayDetails } from './OverlayDetails';
import { describeQueue } from './describe-queue';
import { useMobileDataPrompt } from './useMobileDataPrompt';
import { useOverlayState, type OverlayState } from './useOverlayState';
import { useQueueState } from './useQueueState';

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

const styles = StyleSheet.create({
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
});
