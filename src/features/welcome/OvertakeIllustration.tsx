import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Ellipse, G, Path, Rect, Text } from 'react-native-svg';

import { colors, fonts, typeScale } from '../../theme';

/** A car that passes a cyclist with the legal gap, seen from above. */
export function OvertakeIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <Svg viewBox="0 0 320 280" width="100%" height="100%">
      <Path d="M76 -300V580" stroke={colors.navyMuted} strokeWidth={4} strokeDasharray="26 20" />
      <Path d="M298 -300V580" stroke={colors.navyBorder} strokeWidth={4} />

      <Rect x={128} y={76} width={100} height={128} rx={10} fill={colors.primary} opacity={0.28} />
      <Text
        x={178}
        y={132}
        textAnchor="middle"
        fill={colors.white}
        fontFamily={fonts.medium}
        fontSize={typeScale.title.fontSize}
      >
        {t('welcome.minimumGap')}
      </Text>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M136 152H220M144 145l-8 7 8 7M212 145l8 7-8 7"
          stroke={colors.primaryOnNavy}
          strokeWidth={2}
        />
      </G>

      <Rect x={28} y={104} width={96} height={8} rx={4} fill={colors.primaryOnNavy} />
      <Rect x={36} y={48} width={80} height={184} rx={28} fill={colors.primaryPale} />
      <Path d="M46 102q30-14 60 0l-7 28q-23-7-46 0z" fill={colors.navy} />
      <Path d="M53 186q23 5 46 0l5 22q-28 9-56 0z" fill={colors.navy} />
      <Path d="M43 116l5 18v48l-5 16zM109 116l-5 18v48l5 16z" fill={colors.navy} />
      <Path
        d="M46 63q4-7 12-8M106 63q-4-7-12-8"
        stroke={colors.white}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />

      <G strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path d="M256 90V190" stroke={colors.primaryOnNavy} strokeWidth={6} />
        <Path d="M235 116H277" stroke={colors.primaryPale} strokeWidth={5} />
        <Path d="M238 118l2 26M274 118l-2 26" stroke={colors.primary} strokeWidth={7} />
      </G>
      <Ellipse cx={256} cy={148} rx={20} ry={15} fill={colors.primary} />
      <Ellipse cx={256} cy={137} rx={10} ry={13} fill={colors.white} />
      <Rect x={250} y={172} width={12} height={8} rx={2} fill={colors.danger} />
    </Svg>
  );
}
