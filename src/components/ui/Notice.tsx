import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Text buttons below the message. */
  children?: ReactNode;
}

/** A tinted banner inside a screen or sheet. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon = 'information-circle-outline',
  children,
}: NoticeProps): ReactElement {
  const textColor = tone === 'primary' ? 'text' : tones[tone].text;
  return (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[tones[tone].background] }]}
    >
      <Icon name={icon} color={tones[tone].icon} />
      <Column isFlexible gap="xxs" align="flex-start">
        {title !== undefined && (
          <Typography variant="label" weight="medium" color={textColor}>
            {title}
          </Typography>
        )}
        <Typography variant="label" color={textColor}>
          {message}
        </Typography>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, borderRadius: radii.card } });
