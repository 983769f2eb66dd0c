import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfirmation } from '@/components/ui/confirm';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from '@/components/ui/keyboard';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { space } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { useBottomInset } from '@/hooks/ui/useBottomInset';
import { useOverflow } from '@/hooks/ui/useOverflow';
import { useTheme } from '@/hooks/ui/useTheme';

interface BodyProps {
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False lets the content reach the side edges. */
  padded?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

interface PageProps extends BodyProps {
  scroll?: boolean;
  header?: ReactNode;
}

export function Screen({ plum, ...props }: PageProps & { plum?: boolean }) {
  const { name } = useTheme();
  return (
    <ThemeScope name={plum ? 'plum' : name}>
      <Page {...props} />
    </ThemeScope>
  );
}

function Page({ scroll, header, padded = true, contentStyle, ...props }: PageProps) {
  const styles = useStyles();
  const { dark, name: theme } = useTheme();
  const focused = useIsFocused();
  const { top, left, right } = useSafeAreaInsets();
  const Body = scroll ? ScrollingBody : FixedBody;
  const safeArea = { paddingTop: Math.max(top, space.sm), paddingLeft: left, paddingRight: right };

  useEffect(() => {
    if (focused) useConfirmation.setState({ theme });
  }, [focused, theme]);

  return (
    <View style={[styles.page, safeArea]}>
      {focused && <StatusBar style={dark ? 'light' : 'dark'} />}
      {header ? <View style={styles.header}>{header}</View> : null}
      <Body {...props} contentStyle={[styles.content, padded && styles.padded, contentStyle]} />
    </View>
  );
}

function FixedBody({ footer, contentStyle, children }: BodyProps) {
  const styles = useStyles();
  const bottom = useBottomInset();
  const frame = useSafeAreaFrame();
  // A banner can push the page down, which the avoiding view cannot tell by itself.
  const [pageTop, setPageTop] = useState(0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={pageTop}
      onLayout={({ nativeEvent: { layout } }) =>
        setPageTop(frame.height - bottom - layout.height - layout.y)
      }
      style={[styles.fill, { marginBottom: bottom }]}
    >
      <View style={[styles.fill, contentStyle]}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

function ScrollingBody({ footer, contentStyle, children }: BodyProps) {
  const styles = useStyles();
  const bottom = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const { overflows, measuring } = useOverflow();
  const paddingBottom = space.lg + (footer ? 0 : bottom);

  return (
    <>
      <KeyboardAwareScrollView
        {...measuring}
        bottomOffset={footerHeight + space.xxxl}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[{ paddingBottom }, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, overflows && styles.ruled, { marginBottom: bottom }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.xs },
  padded: { paddingHorizontal: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.background,
  },
  ruled: { boxShadow: `0 -1px 0 ${colors.border}` },
}));
