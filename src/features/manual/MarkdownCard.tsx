import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { Card, Typography } from '../../components/ui';
import { colors, fonts, radii, sizes, spacing, typeScale } from '../../theme';

const rules: RenderRules = {
  heading2: (node, children) => (
    <Typography key={node.key} variant="heading" role="heading" style={styles.heading}>
      {children}
    </Typography>
  ),
};

export function MarkdownCard({ markdown }: { markdown: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <Markdown rules={rules} style={markdownStyles}>
        {markdown}
      </Markdown>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: spacing.sm },
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
});

const listMarker = {
  minWidth: sizes.icon,
  marginLeft: 0,
  marginRight: spacing.sm,
  color: colors.primary,
};

const markdownStyles = StyleSheet.create({
  body: { ...typeScale.body, color: colors.text, fontFamily: fonts.regular },
  heading2: { ...typeScale.heading, fontFamily: fonts.medium },
  strong: { fontFamily: fonts.medium, fontWeight: 'normal' },
  paragraph: { marginTop: 0, marginBottom: spacing.md },
  list_item: { marginBottom: spacing.sm },
  bullet_list_icon: listMarker,
  ordered_list_icon: listMarker,
  blockquote: {
    marginLeft: 0,
    marginBottom: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderLeftWidth: 0,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
});
