import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';

export const GUIDE_TOPICS = {
  pooling: {
    icon: Layers,
    titleKey: 'guide.pooling.title',
    summaryKey: 'guide.pooling.summary',
    sections: [
      { titleKey: 'guide.pooling.spaceTitle', bodyKey: 'guide.pooling.spaceBody' },
      { titleKey: 'guide.pooling.placementTitle', bodyKey: 'guide.pooling.placementBody' },
      { titleKey: 'guide.pooling.partsTitle', bodyKey: 'guide.pooling.partsBody' },
    ],
    tipKey: 'guide.pooling.tip',
  },
  copies: {
    icon: ShieldCheck,
    titleKey: 'guide.copies.title',
    summaryKey: 'guide.copies.summary',
    sections: [
      { titleKey: 'guide.copies.countTitle', bodyKey: 'guide.copies.countBody' },
      { titleKey: 'guide.copies.badgeTitle', bodyKey: 'guide.copies.badgeBody' },
      { titleKey: 'guide.copies.repairTitle', bodyKey: 'guide.copies.repairBody' },
    ],
    tipKey: 'guide.copies.tip',
  },
  trash: {
    icon: Trash,
    titleKey: 'guide.trash.title',
    summaryKey: 'guide.trash.summary',
    sections: [
      { titleKey: 'guide.trash.retentionTitle', bodyKey: 'guide.trash.retentionBody' },
      { titleKey: 'guide.trash.restoreTitle', bodyKey: 'guide.trash.restoreBody' },
      { titleKey: 'guide.trash.spaceTitle', bodyKey: 'guide.trash.spaceBody' },
    ],
    tipKey: 'guide.trash.tip',
  },
  recovery: {
    icon: LifeBuoy,
    titleKey: 'guide.recovery.title',
    summaryKey: 'guide.recovery.summary',
    sections: [
      { titleKey: 'guide.recovery.signInTitle', bodyKey: 'guide.recovery.signInBody' },
      { titleKey: 'guide.recovery.othersTitle', bodyKey: 'guide.recovery.othersBody' },
      { titleKey: 'guide.recovery.downloadTitle', bodyKey: 'guide.recovery.downloadBody' },
    ],
    tipKey: 'guide.recovery.tip',
  },
  sharing: {
    icon: Share2,
    titleKey: 'guide.sharing.title',
    summaryKey: 'guide.sharing.summary',
    sections: [
      { titleKey: 'guide.sharing.fileTitle', bodyKey: 'guide.sharing.fileBody' },
      { titleKey: 'guide.sharing.linkTitle', bodyKey: 'guide.sharing.linkBody' },
      { titleKey: 'guide.sharing.incomingTitle', bodyKey: 'guide.sharing.incomingBody' },
    ],
    tipKey: 'guide.sharing.tip',
  },
  versions: {
    icon: Clock,
    titleKey: 'guide.versions.title',
    summaryKey: 'guide.versions.summary',
    sections: [
      { titleKey: 'guide.versions.creationTitle', bodyKey: 'guide.versions.creationBody' },
      { titleKey: 'guide.versions.restoreTitle', bodyKey: 'guide.versions.restoreBody' },
      { titleKey: 'guide.versions.limitTitle', bodyKey: 'guide.versions.limitBody' },
    ],
    tipKey: 'guide.versions.tip',
  },
} as const;

export type GuideTopic = keyof typeof GUIDE_TOPICS;

/** In reading order. */
export const GUIDE_TOPIC_NAMES = Object.keys(GUIDE_TOPICS) as GuideTopic[];
