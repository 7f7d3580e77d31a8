import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, MessageView, SymbolIllustration } from '../../components/ui';
import type { ErrorText } from '../../i18n/translation';
import { colors, spacing } from '../../theme';

interface RecoveryViewProps extends ErrorText {
  actionLabel: string;
  onAction: () => void;
}

/** Fills the window when navigation and services are unavailable. */
export function RecoveryView({
  title,
  message,
  actionLabel,
  onAction,
}: RecoveryViewProps): ReactElement {
  return (
    <SafeAreaView style={styles.view}>
      <StatusBar style="dark" />
      <ScrollView contentContainerStyle={styles.content}>
        <MessageView
          illustration={<SymbolIllustration icon="construct-outline" tone="warning" />}
          title={title}
          message={message}
        >
          <Button label={actionLabel} onPress={onAction} />
        </MessageView>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, padding: spacing.gutter },
});
