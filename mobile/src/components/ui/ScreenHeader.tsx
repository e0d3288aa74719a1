import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { closeScreen } from '../../navigation/stack';
import { maxFontScales, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A `root` header has a large title and no Back button. */
  variant?: 'root' | 'stack';
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'stack',
  actions,
}: ScreenHeaderProps): ReactNode {
  const navigation = useContext(NavigationContext);
  return (
    <View style={styles.header}>
      {variant === 'stack' && (
        <IconButton
          icon={Platform.OS === 'ios' ? 'chevron-left' : 'arrow-left'}
          label="Back"
          onPress={() => navigation && closeScreen(navigation)}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={variant === 'root' ? 'title' : 'subheading'}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.fixed}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="small"
            color="neutral"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
});
