import type { ReactElement } from 'react';

import { ListItem, type IconName } from '../../components/ui';
import { useFormatter } from '../../hooks/useFormatter';
import { MANUALS } from '../../i18n/manual';
import type { ManualChapterId } from '../../i18n/manual/chapterIds';

const ICONS: Record<ManualChapterId, IconName> = {
  pairing: 'bluetooth',
  recording: 'videocam-outline',
  evidence: 'shield-checkmark-outline',
  privacy: 'lock-closed-outline',
  deletion: 'trash-outline',
  troubleshooting: 'construct-outline',
};

export function ChapterItem({
  chapterId,
  onPress,
}: {
  chapterId: ManualChapterId;
  onPress: () => void;
}): ReactElement {
  const { title, summary } = MANUALS[useFormatter().language][chapterId];
  return <ListItem icon={ICONS[chapterId]} title={title} subtitle={summary} onPress={onPress} />;
}
