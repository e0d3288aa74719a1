import type { Entrance } from '@foyer/contract/entrances';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../navigation/stack';
import { toggleFavourite } from '../../store/entranceStore';
import { spacing } from '../../theme/tokens';
import { ENTRANCE_TYPES, formatAccessRestriction } from '../entrances/entranceLabels';
import { UnlockButton } from '../entrances/UnlockButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListItem } from '../ui/ListItem';
import { Touchable } from '../ui/Touchable';

interface Props {
  entrance: Entrance;
  isSiteShown: boolean;
}

function formatCaption({ entrance, isSiteShown }: Props, separator: string): string {
  const location = isSiteShown
    ? entrance.buildingName + separator + entrance.siteName
    : entrance.buildingName;
  return formatAccessRestriction(entrance) ?? location;
}

function usePressHandlers(entrance: Entrance): { onPress(): void; onLongPress(): void } {
  const navigation = useStackNavigation();
  return {
    onPress: () => navigation.navigate('EntranceDetail', { entranceId: entrance.id }),
    onLongPress: () => toggleFavourite(entrance),
  };
}

export function EntranceRow(props: Props): ReactNode {
  const { entrance } = props;
  return (
    <Card>
      <ListItem
        {...usePressHandlers(entrance)}
        title={entrance.name}
        caption={formatCaption(props, ' · ')}
        icon={ENTRANCE_TYPES[entrance.type].icon}
        tone={entrance.canUnlock ? 'primary' : 'neutral'}
        action={<UnlockButton entrance={entrance} variant="tonal" isCompact />}
      />
    </Card>
  );
}

export function FavouriteTile(props: Props): ReactNode {
  const { entrance } = props;
  return (
    <Card style={styles.tile}>
      <Touchable {...usePressHandlers(entrance)} style={styles.summary}>
        <View style={styles.icons}>
          <IconTile
            icon={ENTRANCE_TYPES[entrance.type].icon}
            tone={entrance.canUnlock ? 'primary' : 'neutral'}
          />
          <Icon name="star" color="primary" size={18} />
        </View>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {entrance.name}
        </AppText>
        <AppText variant="small" color="neutral" numberOfLines={3}>
          {formatCaption(props, '\n')}
        </AppText>
      </Touchable>
      <UnlockButton entrance={entrance} isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  summary: { flexGrow: 1 },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
});
