import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsWide } from '../../hooks/useIsWide';
import { useSession } from '../../stores/session';
import { columnWidths, GUTTER, stylesHook, TAB_BAR, tint } from '../../theme';
import { Heading, Icon, IconButton, Quiet, Text } from '../ui';
import { Overlays } from './Overlays';
import { Row, Stack } from './Stack';

const useStyles = stylesHook((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  header: { minHeight: 72, paddingVertical: 12 },
  offline: {
    justifyContent: 'center',
    padding: 8,
    backgroundColor: tint(colours.caution),
  },
  footer: {
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.panel,
  },
}));

// A browser would otherwise let the Tab key wander into the tabs behind this one.
const hiddenOnWeb = Platform.select({ web: { display: 'none' } });

export const IsTab = createContext(false);

/** How much of the window the tabs take, beside this screen or beneath it. */
export function useRoomForTabs() {
  const isWide = useIsWide();
  const isTab = use(IsTab);
  return {
    beside: isTab && isWide ? TAB_BAR.sideWidth : 0,
    beneath: isTab && !isWide ? TAB_BAR.height + TAB_BAR.inset : 0,
  };
}

export const useFirstScreen = () =>
  useSession(({ token }) => (token ? 'Tabs' : 'Welcome'));

export function BackButton({ closes }) {
  const navigation = useNavigation();
  const first = useFirstScreen();
  return (
    <IconButton
      icon={closes ? 'close' : 'chevron-back'}
      label={closes ? 'Close' : 'Back'}
      onPress={() =>
        navigation.canGoBack() ? navigation.goBack() : navigation.replace(first)
      }
    />
  );
}

/** The frame of every screen. A child that scrolls by itself is a function of its column's style. */
export function Screen({
  title,
  subtitle,
  pageTitle = title,
  actions,
  footer,
  width = 'form',
  closes,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isTab = use(IsTab);
  const navigation = useNavigation();
  useEffect(
    () => navigation.setOptions({ title: pageTitle }),
    [navigation, pageTitle],
  );
  const column = {
    width: '100%',
    maxWidth: columnWidths[width],
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  };
  const clearance = useRoomForTabs().beneath;
  const paddingBottom = GUTTER + (footer ? 0 : clearance + insets.bottom);
  const content = {
    ...column,
    flexGrow: 1,
    gap: 16,
    paddingTop: 4,
    paddingBottom,
  };

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.page,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        !isFocused && hiddenOnWeb,
      ]}
    >
      {!isOnline && (
        <Row role="status" gap={8} style={styles.offline}>
          <Icon name="cloud-offline" size={18} tone="caution" />
          <Text variant="label" tone="caution">
            {"You're offline"}
          </Text>
        </Row>
      )}
      {title ? (
        <Row style={[column, styles.header]}>
          {!isTab && <BackButton closes={closes} />}
          <Stack grow gap={0}>
            <Heading
              level={1}
              variant={isTab ? 'title' : 'section'}
              numberOfLines={subtitle ? 1 : 2}
            >
              {title}
            </Heading>
            {subtitle ? <Quiet numberOfLines={1}>{subtitle}</Quiet> : null}
          </Stack>
          {actions}
        </Row>
      ) : null}
      {typeof children === 'function' ? (
        children(content)
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: 12 + insets.bottom }]}>
          <View style={[column, { gap: 8 }]}>{footer}</View>
        </View>
      ) : null}
      {isFocused && <Overlays />}
    </KeyboardAvoidingView>
  );
}
