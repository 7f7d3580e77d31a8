import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { mapSizes } from '../../theme/map';
import { Column, Icon, Row, Touchable, Typography, type IconName } from '../ui';
import { floatingStyles } from './MapButton';

/** The note lies on the map, so it grows less than other text. */
const MAX_FONT_SCALE = 1.3;

interface StreetMapNoteProps {
  icon: IconName;
  title: string;
  caption?: string;
  onPress?: () => void;
}

/** The street map's button or status, in the bottom right corner of the canvas. */
export function StreetMapNote({ icon, title, caption, onPress }: StreetMapNoteProps): ReactElement {
  const content = (
    <Row gap="sm" style={[floatingStyles.surface, styles.outline]}>
      <Icon name={icon} size={sizes.iconMedium} color={onPress ? 'text' : 'textMuted'} />
      <Column style={styles.texts}>
        <Typography variant="caption" weight="medium" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Typography>
        {caption !== undefined && (
          <Typography variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </Typography>
        )}
      </Column>
    </Row>
  );
  if (!onPress) {
    return <View style={styles.corner}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[title, caption].filter(Boolean).join('. ')}
      onPress={() => onPress()}
      style={styles.corner}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.xs,
    maxWidth: '70%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  outline: {
    minHeight: mapSizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flexShrink: 1 },
});
