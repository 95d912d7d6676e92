import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Title } from '../Title';
import { ToastHost } from '../toast/ToastHost';
import { SheetFrame } from './SheetFrame';
import { SheetModal } from './SheetModal';
import { useIsFirstInSheetQueue } from './SheetQueue';

export interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, the scrim, a downward drag and Android's back button. */
  onClose: () => void;
  title: string;
  overline?: string;
  caption?: string;
  /** Replaces the title row. `title` still names the sheet for screen readers. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to the children, for a list of their own. */
  isFullHeight?: boolean;
  /** Mounted only while the sheet is on screen, so their state resets between openings. */
  children?: ReactNode;
}

/**
 * A modal bottom sheet. It keeps its last open content on screen while it slides away. Sheets do
 * not stack: render a second one as a sibling, and it appears once the first has closed.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose } = props;
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps | null>(null);
  if (isOpen && lastOpenProps !== props) {
    setLastOpenProps(props);
  }
  const isPresented = useIsFirstInSheetQueue(lastOpenProps !== null);

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  if (!isPresented || !lastOpenProps) {
    return null;
  }
  const { title, header, footer, isFullHeight = false, children } = lastOpenProps;
  return (
    <SheetModal
      isOpen={isOpen}
      title={title}
      onRequestClose={onClose}
      onDismissed={() => setLastOpenProps(null)}>
      <SheetFrame
        isOpen={isOpen}
        isFullHeight={isFullHeight}
        onClose={onClose}
        header={<View style={styles.header}>{header ?? <TitleRow {...lastOpenProps} />}</View>}>
        {isFullHeight ? (
          <View style={styles.fullHeightContent}>{children}</View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SheetFrame>
      {isOpen && <ToastHost />}
    </SheetModal>
  );
}

function TitleRow({ title, overline, caption, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.titleRow}>
      <View style={styles.titleTexts}>
        {overline ? (
          <Text variant="overline" tone="primary">
            {overline}
          </Text>
        ) : null}
        <Title>{title}</Title>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
      <IconButton icon={X} variant="subtle" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleTexts: { flex: 1, gap: 2 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  fullHeightContent: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.screen },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
