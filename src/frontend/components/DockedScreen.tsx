import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, columnStyle, space} from '../theme';

type Props = {
  children: ReactNode;
  dock?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
};

/** Content that scrolls above docked buttons. Both stay clear of the keyboard. */
export function DockedScreen({children, dock, scrollRef}: Props): ReactNode {
  const {bottom} = useSafeAreaInsets();
  const [dockHeight, setDockHeight] = useState(0);
  return (
    <View style={[styles.screen, {paddingBottom: bottom}]}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={dockHeight + 2 * space.large}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </KeyboardAwareScrollView>
      {dock && (
        <KeyboardStickyView offset={{opened: bottom}}>
          <View
            style={styles.dock}
            onLayout={event => setDockHeight(event.nativeEvent.layout.height)}>
            {dock}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.surface},
  content: {
    ...columnStyle,
    flexGrow: 1,
    padding: space.large,
    gap: space.large,
  },
  dock: {
    ...columnStyle,
    paddingHorizontal: space.large,
    paddingVertical: space.medium,
    gap: space.medium,
    backgroundColor: colors.surface,
  },
});
