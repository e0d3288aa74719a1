import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { sizes, spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** `trailing` and `action` wrap below the text if they would leave it narrower than this. */
const MIN_TEXT_WIDTH = 92;
const TEXT_INSET = sizes.touchTarget + 3 * spacing.md;

interface Props {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with a thumbnail. */
  leading?: ReactNode;
  /** Non-interactive content, such as a badge. It replaces the chevron. */
  trailing?: ReactNode;
  /** A control beside the pressable area, where a screen reader can reach it separately. */
  action?: ReactNode;
  /** A pressable row truncates its text, so it must lead to the full text. */
  onPress?(): void;
  onLongPress?(): void;
}

export function ListItem({
  title,
  caption,
  icon,
  tone,
  leading,
  trailing,
  action,
  onPress,
  onLongPress,
}: Props): ReactNode {
  const minTextWidth = MIN_TEXT_WIDTH * useFontScale();
  const contentStyle = [styles.content, { flexBasis: TEXT_INSET + minTextWidth }];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.summary}>
        <View style={[styles.text, { flexBasis: minTextWidth }]}>
          <AppText variant="bodyStrong" numberOfLines={onPress && 2}>
            {title}
          </AppText>
          {caption?.split('\n').map((paragraph, index) => (
            <AppText key={index} variant="small" color="neutral" numberOfLines={onPress && 3}>
              {paragraph}
            </AppText>
          ))}
        </View>
        {trailing}
      </View>
      {onPress && trailing === undefined && !action && (
        <Icon name="chevron-right" color="neutral" />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} onLongPress={onLongPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    padding: spacing.md,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  action: { paddingRight: spacing.md, paddingVertical: spacing.md },
});
