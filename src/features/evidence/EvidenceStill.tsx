import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getEventAppearance } from '../../components/rides/eventPresentation';
import { Icon } from '../../components/ui';
import type { EvidencePackage } from '../../domain/evidence';
import { useFileUri } from '../../hooks/useFileUri';
import { colors, radii, sizes, tones } from '../../theme';
import { evidenceSizes } from '../../theme/evidence';

function StoredImage({ path }: { path: string }): ReactElement | null {
  const { data: uri } = useFileUri(path);
  return uri === undefined ? null : <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}

interface EvidenceStillProps {
  evidencePackage: EvidencePackage;
  isSquare: boolean;
}

/** The still of a package, over the icon of its event for as long as there is none. */
export function EvidenceStill({
  evidencePackage: { facts, stillUri },
  isSquare,
}: EvidenceStillProps): ReactElement {
  const { icon, tone } = getEventAppearance(facts);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        isSquare && styles.square,
        { backgroundColor: colors[tones[tone].background] },
      ]}
    >
      <Icon name={icon} color={tones[tone].icon} size={sizes.iconLarge} />
      {stillUri !== null && <StoredImage path={stillUri} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: evidenceSizes.stillWidth,
    height: evidenceSizes.stillHeight,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  square: { width: sizes.thumbnail, height: sizes.thumbnail },
});
