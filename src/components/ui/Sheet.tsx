import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToasts } from '../../hooks/useToasts';
import { colors, motion, radii, sizes, spacing } from '../../theme';
import { useSheetRegistration } from './SheetHost';
import { Typography } from './Typography';

export interface SheetVisibilityProps {
  isOpen: boolean;
  /** Called when the rider dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
}

export interface SheetProps extends SheetVisibilityProps {
  title: string;
  message?: string;
  /** False while work is running or typed text would be lost. */
  isDismissible?: boolean;
  children?: ReactNode;
}

const BACKDROP_OPACITY = 0.5;

function renderHandle(): ReactElement {
  return <View style={styles.handle} />;
}

/** `children` mount when the sheet opens, so their state starts afresh each time. */
export function Sheet({
  isOpen,
  onClose,
  title,
  message,
  isDismissible = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const { hideToasts } = useToasts();
  useSheetRegistration(isOpen);

  useEffect(() => {
    if (isOpen) {
      isPresentedRef.current = true;
      hideToasts();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      isPresentedRef.current = false;
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, [isOpen, hideToasts]);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isDismissible) {
        onClose();
      }
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isDismissible, onClose]);

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        style={[props.style, styles.backdrop]}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={BACKDROP_OPACITY}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessible={isOpen}
        accessibilityLabel={t('common.dismissSheet')}
        accessibilityHint={title}
      />
    ),
    [isDismissible, isOpen, t, title],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + spacing.xl}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      animationConfigs={motion.sheetSpring}
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      handleComponent={renderHandle}
      style={styles.sheet}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          collapsable={false}
          // A sheet that is sliding out takes no second tap.
          aria-hidden={!isOpen}
          onAccessibilityEscape={isDismissible ? onClose : undefined}
          style={[
            styles.content,
            {
              paddingBottom: insets.bottom + spacing.gutter,
              pointerEvents: isOpen ? 'auto' : 'none',
            },
          ]}
        >
          <View style={styles.heading}>
            <Typography variant="heading" role="heading">
              {title}
            </Typography>
            {message !== undefined && <Typography color="textMuted">{message}</Typography>}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.navy },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.iconBadge,
    height: spacing.xs,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  heading: { gap: spacing.sm, marginBottom: spacing.xs },
});
