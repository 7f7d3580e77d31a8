import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the right edge. */
  actions?: ReactNode;
  /** A tab has no back button. */
  isTab?: boolean;
}

export function TitleBar({ title, subtitle, actions, isTab = false }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={[styles.bar, isTab && styles.tabBar]}>
      {!isTab && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Column isFlexible>
        <Typography variant="title" role="heading" numberOfLines={2}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="label" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Typography>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  tabBar: { paddingLeft: spacing.gutter },
});
