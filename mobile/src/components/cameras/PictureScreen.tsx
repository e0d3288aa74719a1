import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { Screen } from '../ui/Screen';

/** An always-dark screen whose content is one picture or video. */
export function PictureScreen({
  children,
  ...screenProps
}: ComponentProps<typeof Screen>): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider mode="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen {...screenProps} isScrollable={false}>
        <View style={styles.picture}>{children}</View>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1 } });
