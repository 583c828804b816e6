import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

import { OfflineBanner } from '../states/Banner';
import { BackHeader, LargeHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

const FOOTER_PADDING = 12;
const CONTENT_END_PADDING = 24;

interface BodyProps extends PropsWithChildren {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  /** Lets the content run under the status bar and through the gutter. */
  isFullBleed?: boolean;
}

export interface ScreenProps extends BodyProps {
  title?: string;
  header?: 'large' | 'back' | 'none';
  eyebrow?: string;
  headerRight?: ReactNode;
  /** Replaces the title of a `back` header. */
  headerContent?: ReactNode;
  onBack?: () => void;
  /** `fixed` is for content that scrolls itself, such as a PagedList; it has no gutter. */
  layout?: 'scroll' | 'fixed';
  hasOfflineBanner?: boolean;
  offlineMessage?: string;
}

export function Screen({
  title,
  header = 'large',
  eyebrow,
  headerRight,
  headerContent,
  onBack,
  layout = 'scroll',
  hasOfflineBanner = true,
  offlineMessage,
  ...bodyProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const top = (
    <View style={{ paddingTop: bodyProps.isFullBleed ? 0 : insets.top }}>
      {header === 'large' && <LargeHeader title={title} eyebrow={eyebrow} right={headerRight} />}
      {header === 'back' && (
        <BackHeader title={title} content={headerContent} right={headerRight} onBack={onBack} />
      )}
      {hasOfflineBanner && !bodyProps.isFullBleed && (
        <OfflineBanner message={offlineMessage} className="mx-gutter mb-3" />
      )}
    </View>
  );
  const Layout = layout === 'scroll' ? ScrollLayout : FixedLayout;

  return (
    <View className="flex-1 bg-background">
      <Layout top={top} {...bodyProps} />
      {bodyProps.isFullBleed && (
        // Keeps the status bar legible over whatever scrolls beneath it.
        <View
          className="absolute inset-x-0 top-0 bg-background/60"
          style={{ height: insets.top }}
        />
      )}
    </View>
  );
}

type LayoutProps = BodyProps & { top: ReactNode };

function ScrollLayout({ top, footer, onRefresh, isFullBleed, children }: LayoutProps) {
  const { bottomInset, tabBarHeight } = useBottomEdge();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      {top}
      <KeyboardAwareScrollView
        bottomOffset={sizes.focusedFieldMargin + (footer ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        contentContainerStyle={{
          flexGrow: 1,
          gap: spacing.card,
          paddingHorizontal: isFullBleed ? 0 : spacing.gutter,
          paddingBottom: CONTENT_END_PADDING + (footer ? 0 : bottomInset),
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset + tabBarHeight }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer bottomInset={bottomInset}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

function FixedLayout({ top, footer, children }: LayoutProps) {
  const { bottomInset } = useBottomEdge();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      {top}
      <View className="flex-1" style={{ paddingBottom: footer ? 0 : bottomInset }}>
        {children}
      </View>
      {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

function Footer({ bottomInset, children }: PropsWithChildren<{ bottomInset: number }>) {
  return (
    <View
      className="gap-2 border-t border-outline bg-background px-gutter"
      style={{ paddingTop: FOOTER_PADDING, paddingBottom: FOOTER_PADDING + bottomInset }}
    >
      {children}
    </View>
  );
}

/** Inside a tab navigator, the tab bar already covers the bottom safe area. */
function useBottomEdge(): { bottomInset: number; tabBarHeight: number } {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return tabBarHeight === undefined
    ? { bottomInset: insets.bottom, tabBarHeight: 0 }
    : { bottomInset: 0, tabBarHeight };
}
