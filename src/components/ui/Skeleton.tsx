import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, motion, radii, sizes, typeScale, type ColorName } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: motion.pulseMs,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
  color?: ColorName;
}

export function Skeleton({
  height,
  width = '100%',
  radius = 'control',
  color = 'secondaryFill',
}: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { height, width, borderRadius: radii[radius], backgroundColor: colors[color] },
        isMotionReduced ? undefined : PULSE,
      ]}
    />
  );
}

/** The loading state of a list of cards. `heroHeight` adds a block for a map, video or hero. */
export function SkeletonCards({
  count = 3,
  heroHeight,
}: {
  count?: number;
  heroHeight?: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {heroHeight !== undefined && <Skeleton height={heroHeight} radius="card" />}
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} />
            <Column isFlexible gap="sm">
              <Skeleton width="70%" height={typeScale.body.fontSize} />
              <Skeleton width="45%" height={typeScale.caption.fontSize} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
