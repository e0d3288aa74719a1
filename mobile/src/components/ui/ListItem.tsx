import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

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
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="small" color="neutral">
            {caption}
          </AppText>
        )}
      </View>
      {trailing}
      {onPress && trailing === undefined && !action && (
        <Icon name="chevron-right" color="neutral" />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} onLongPress={onLongPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    padding: spacing.md,
  },
  text: { flex: 1 },
  action: { paddingRight: spacing.md },
});
