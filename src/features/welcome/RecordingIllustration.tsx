import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../theme';

/** The grid extends past the view box, so that it fills a frame of any proportion. */
const GRID = Array.from({ length: 15 }, (_, index) => index * 64 - 320)
  .map((offset) => `M-320 ${offset}H640M${offset} -320V640`)
  .join('');
const ROUTE = 'M40 236l12-46 62-4 30 18 52-10 22-48 58-8';

/** A whole route, with video for one moment of it. */
export function RecordingIllustration(): ReactElement {
  return (
    <Svg viewBox="0 0 320 280" width="100%" height="100%">
      <Path d={GRID} stroke={colors.navyBorder} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={6}>
        <Path d={ROUTE} stroke={colors.primaryOnNavy} />
        <Path d="M114 186l30 18 26-5" stroke={colors.danger} />
      </G>
      <Circle cx={40} cy={236} r={8} fill={colors.navy} stroke={colors.white} strokeWidth={3} />
      <Circle cx={276} cy={138} r={8} fill={colors.white} />
      <Circle cx={144} cy={204} r={20} fill={colors.danger} opacity={0.25} />
      <Circle cx={144} cy={204} r={9} fill={colors.danger} stroke={colors.white} strokeWidth={3} />

      <Path d="M132 148l12 22 12-22z" fill={colors.white} />
      <Rect x={60} y={36} width={148} height={114} rx={14} fill={colors.white} />
      <Rect x={66} y={42} width={136} height={102} rx={9} fill={colors.primaryPale} />
      <Path d="M66 135v-39h136v39q0 9-9 9H75q-9 0-9-9z" fill={colors.primaryOnNavy} />
      <Path d="M74 144l44-48h20l56 48z" fill={colors.navyMuted} />
      <Path d="M126 100l-4 42" stroke={colors.white} strokeWidth={2} strokeDasharray="7 6" />
      <Rect x={138} y={122} width={10} height={12} rx={3} fill={colors.navy} />
      <Rect x={174} y={122} width={10} height={12} rx={3} fill={colors.navy} />
      <Path d="M140 106l7-18h28l7 18z" fill={colors.white} />
      <Path d="M145 104l5-12h22l5 12z" fill={colors.navy} />
      <Rect x={134} y={104} width={54} height={24} rx={7} fill={colors.white} />
      <Rect x={151} y={112} width={20} height={5} rx={2} fill={colors.navy} />
      <Circle cx={143} cy={114} r={4} fill={colors.primaryOnNavy} />
      <Circle cx={179} cy={114} r={4} fill={colors.primaryOnNavy} />
      <Circle cx={81} cy={57} r={6} fill={colors.danger} />
    </Svg>
  );
}
