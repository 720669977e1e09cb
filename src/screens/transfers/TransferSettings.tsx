import Layers from 'lucide-react-native/icons/layers';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { UploadRuleRow } from '../../components/accounts/UploadRuleRow';
import { useAccounts } from '../../hooks/useAccounts';
import { useCopiesUpgradeOffer } from '../../hooks/useCopiesUpgradeOffer';
import { useEngine } from '../../hooks/useEngine';
import { formatBytes } from '../../i18n/format';
import { MAX_COPIES, MAX_PARALLEL_PARTS } from '../../services/settings/pool-settings';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { StepperRow } from '../../ui/SettingsRow';
import { MIB } from '../../utils/bytes';
import { BoostRow } from './BoostRow';

const PART_SIZES_MB = [1, 2, 4, 8, 16, 32, 64, 128, 256, 512, 1024, 2048];

function createSteps(maxValue: number): number[] {
  return Array.from({ length: maxValue }, (_, index) => index + 1);
}

export function TransferSettings() {
  const { t } = useTranslation();
  const { settings } = useEngine();
  const offerCopiesUpgrade = useCopiesUpgradeOffer();
  const { copies, chunkMB, parallelParts, boost } = useStore(settings.store);
  const missingAccountCount =
    copies - useAccounts().filter((account) => account.acceptsUploads).length;

  function changeCopies(nextCopies: number) {
    settings.update({ copies: nextCopies });
    if (nextCopies > copies) void offerCopiesUpgrade();
  }

  return (
    <SettingsGroup title={t('transfers.settings.title')}>
      <UploadRuleRow />
      <StepperRow
        icon={Layers}
        label={t('transfers.settings.copies')}
        hint={
          missingAccountCount > 0
            ? t('transfers.settings.copiesShortfall', { count: missingAccountCount })
            : t('transfers.settings.copiesHint')
        }
        steps={createSteps(MAX_COPIES)}
        value={copies}
        onChange={changeCopies}
      />
      <StepperRow
        icon={Puzzle}
        label={t('transfers.settings.partSize')}
        hint={t('transfers.settings.partSizeHint')}
        steps={PART_SIZES_MB}
        formatValue={(megabytes) => formatBytes(megabytes * MIB)}
        value={chunkMB}
        onChange={(value) => settings.update({ chunkMB: value })}
      />
      <StepperRow
        icon={Split}
        label={t('transfers.settings.parallelParts')}
        hint={
          boost
            ? t('transfers.settings.parallelPartsBoosted')
            : t('transfers.settings.parallelPartsHint')
        }
        steps={createSteps(MAX_PARALLEL_PARTS)}
        value={parallelParts}
        onChange={(value) => settings.update({ parallelParts: value })}
      />
      <BoostRow />
    </SettingsGroup>
  );
}
