import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, use, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { ColorSchemeOverride, useColors } from '@/hooks/useColors';
import { SessionContext } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

export const IsInsideSheet = createContext(false);

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
}

/** Decorative. The library's handle announces an English label, and Close does its job. */
function Handle() {
  return <View aria-hidden style={[styles.handle, { backgroundColor: useColors().border }]} />;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor: useColors().backdrop }]}
    />
  );
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMounted = useRef(true);
  // The sheet renders in a portal at the root, outside the providers of the calling screen.
  const [session, colorScheme] = [use(SessionContext), use(ColorSchemeOverride)];
  useBackButton(onClose);
  useEffect(() => {
    isMounted.current = true;
    Keyboard.dismiss();
    sheetRef.current?.present();
    return () => void (isMounted.current = false);
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={[
        styles.background,
        { backgroundColor: colors.background, borderColor: colors.divider },
      ]}
      handleComponent={Handle}
      onDismiss={() => isMounted.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SessionContext value={session}>
          <ColorSchemeOverride value={colorScheme}>
            <IsInsideSheet value>
              <Column
                gap="lg"
                role="dialog"
                aria-modal
                aria-label={title}
                style={[
                  styles.content,
                  { paddingBottom: insets.bottom + spacing.lg, backgroundColor: colors.background },
                ]}
              >
                <Row align="flex-start">
                  <Column grows style={styles.titles}>
                    <Text role="heading" variant="title">
                      {title}
                    </Text>
                    {subtitle && <Text color="textSecondary">{subtitle}</Text>}
                  </Column>
                  <Button
                    isIconOnly
                    variant="plain"
                    icon="close"
                    label={t('common.close')}
                    onPress={onClose}
                  />
                </Row>
                {children}
              </Column>
            </IsInsideSheet>
          </ColorSchemeOverride>
        </SessionContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopWidth: 1,
    borderRadius: 0,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.full,
  },
  content: { paddingHorizontal: spacing.lg },
  titles: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
