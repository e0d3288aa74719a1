import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

const ICON_SIZE = 22;

interface Props {
  icon: IconName;
  title: string;
  caption?: string;
  /** A `root` row has an icon tile. An `action` row adds a record to the branch that it ends. */
  variant?: 'root' | 'child' | 'action';
  /** Defined only for a row that has children. */
  isExpanded?: boolean;
  onPress?(): void;
  onEdit?(): void;
}

export function TreeRow({
  icon,
  title,
  caption,
  variant = 'child',
  isExpanded,
  onPress,
  onEdit,
}: Props): ReactNode {
  const styles = useStyles();
  const isExpandable = isExpanded !== undefined;
  const content = (
    <>
      {variant === 'root' ? (
        <IconTile icon={icon} />
      ) : (
        <Icon name={icon} color="primary" size={ICON_SIZE} />
      )}
      <View style={styles.text}>
        <AppText
          variant={isExpandable ? 'bodyStrong' : 'body'}
          color={variant === 'action' ? 'primary' : 'text'}
          numberOfLines={3}
        >
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="small" color="neutral">
            {caption}
          </AppText>
        )}
      </View>
      {isExpandable && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="neutral" />}
      {!isExpandable && onPress && variant === 'child' && (
        <Icon name="chevron-right" color="neutral" />
      )}
    </>
  );
  return (
    <View style={[styles.row, !onEdit && styles.endPadding]}>
      {onPress ? (
        <Touchable aria-expanded={isExpanded} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {onEdit && <EditButton name={title} onPress={onEdit} />}
    </View>
  );
}

export function EditButton({ name, onPress }: { name: string; onPress(): void }): ReactNode {
  return (
    <IconButton
      icon="pencil-outline"
      label={`Edit ${name}`}
      variant="plain"
      color="neutral"
      onPress={onPress}
    />
  );
}

/** Indents rows beside a line that descends from their parent's icon. */
export function TreeBranch({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().branch}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  endPadding: { paddingRight: (sizes.touchTarget - ICON_SIZE) / 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  branch: {
    marginLeft: ICON_SIZE / 2,
    paddingLeft: ICON_SIZE,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
