import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { colors, sizes, spacing } from '../../theme';
import { mapSizes } from '../../theme/map';
import { Typography } from '../ui';
import { calculateScaleBar, type Camera, type Viewport } from './camera';

export function ScaleBar({
  camera,
  viewport,
}: {
  camera: Camera;
  viewport: Viewport;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { lengthM, width } = calculateScaleBar(camera, viewport, mapSizes.scaleBarMaxWidth);
  const distance =
    lengthM < 1000 ? `${formatNumber(lengthM)} m` : `${formatNumber(lengthM / 1000)} km`;
  return (
    <View accessible role="img" aria-label={t('map.scale', { distance })} style={styles.frame}>
      <Typography variant="caption" color="textMuted" allowFontScaling={false}>
        {distance}
      </Typography>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: spacing.md, bottom: spacing.md, pointerEvents: 'none' },
  bar: {
    height: spacing.xs + spacing.xxs,
    borderWidth: sizes.focusBorder,
    borderTopWidth: 0,
    borderColor: colors.textMuted,
  },
});
