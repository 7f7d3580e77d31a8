import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Button, Column, MessageView } from '../../components/ui';
import { colors, sizes } from '../../theme';

const STREETS = 'M0 34H200M0 78H200M46 0V116M104 0V116M156 0V116';
const ROUTE = 'M24 78H88Q104 78 104 62V50Q104 34 120 34';

/** A route that has just begun on a street plan. */
function RouteIllustration(): ReactElement {
  return (
    <Column aria-hidden>
      <Svg
        width={sizes.illustration * 1.35}
        height={sizes.illustration * 0.85}
        viewBox="0 0 200 126"
      >
        <Rect width={200} height={116} rx={16} fill={colors.primaryTint} />
        <Path d={STREETS} stroke={colors.white} strokeWidth={10} />
        <Path d={ROUTE} fill="none" stroke={colors.primary} strokeWidth={4} strokeLinecap="round" />
        <Path
          d="M129 34H168"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
        <Circle cx={24} cy={78} r={6} fill={colors.white} stroke={colors.primary} strokeWidth={3} />
        <Circle cx={72} cy={78} r={7} fill={colors.danger} stroke={colors.white} strokeWidth={2} />
        <Circle
          cx={178}
          cy={34}
          r={7}
          fill={colors.primary}
          stroke={colors.white}
          strokeWidth={2}
        />
      </Svg>
    </Column>
  );
}

/** Once a unit is paired, the filled button of this screen is Sync, in the hero above. */
export function NoRidesView({ hasNoUnit }: { hasNoUnit: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      illustration={<RouteIllustration />}
      title={t('rides.empty.title')}
      message={t('rides.empty.message')}
    >
      {hasNoUnit && (
        <Button
          label={t('rides.empty.pair')}
          icon="bluetooth"
          onPress={() => navigation.navigate('Pairing')}
        />
      )}
      <Button
        label={t('rideFiles.import.title')}
        icon="document-outline"
        variant="text"
        onPress={() => navigation.navigate('FileImport')}
      />
    </MessageView>
  );
}
