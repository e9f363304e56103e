import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../utils/theme/scales';
import { themedStyles } from '../../utils/theme/themedStyles';
import { useNoticesAbove } from '../feedback/Notices';
import { OfflineBanner } from '../feedback/OfflineBanner';

interface Props {
  children: ReactNode;
  /** Stays above the keyboard and the home bar while the rest scrolls. */
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  inTab?: boolean;
}

/** The ground of every screen: clear of the status bar, the home bar and the keyboard. */
export function Page({ children, footer, inTab = false }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  // In a browser, the Tab key would otherwise reach the pages behind this one.
  const inert = !useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  useNoticesAbove(footer ? footerHeight : 0, !inert);
  return (
    <View
      {...{ inert }}
      style={[
        styles.page,
        { paddingTop: top, paddingBottom: inTab ? 0 : bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      {/* Android draws edge to edge, so there too the window keeps its size under the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <OfflineBanner />
        {children}
        {footer ? (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

interface BodyProps {
  children: ReactNode;
  /** Where spare height goes, if not to the bottom. */
  justify?: 'center' | 'space-between';
}

/** A page's scrolling column, inside the gutters. */
export function PageBody({ children, justify }: BodyProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { justifyContent: justify }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colours.ground },
    body: { flexGrow: 1, gap: space.xl, padding: space.gutter },
    footer: {
      gap: space.xs,
      paddingHorizontal: space.gutter,
      paddingVertical: space.m,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colours.rule,
    },
  }),
);
