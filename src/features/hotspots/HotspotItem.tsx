import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListItem, Typography } from '../../components/ui';
import type { Hotspot } from '../../domain/hotspots';
import { useFormatter } from '../../hooks/useFormatter';
import { colors, radii, sizes, spacing } from '../../theme';

interface HotspotItemProps {
  hotspot: Hotspot;
  rank: number;
  onPress: () => void;
}

export function HotspotItem({ hotspot, rank, onPress }: HotspotItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatGap } = useFormatter();
  const title = t('hotspots.closeCount', { count: hotspot.closeCount });
  const subtitle = t('hotspots.smallestGap', { gap: formatGap(hotspot.minGapCm) });
  return (
    <ListItem
      {...{ title, subtitle, onPress }}
      aria-label={[t('hotspots.name', { rank }), title, subtitle].join(', ')}
      leading={
        <View style={styles.rank}>
          <Typography weight="medium" color="dangerText" isNumeric>
            {rank}
          </Typography>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  rank: {
    minWidth: sizes.iconBadge,
    minHeight: sizes.iconBadge,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.dangerTint,
  },
});
