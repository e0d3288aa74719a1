import type { Entrance } from '@foyer/contract/entrances';
import type { ReactNode } from 'react';
import { EntranceCameraCard } from '../components/cameras/EntranceCameraCard';
import { ENTRANCE_TYPES, formatAccessRestriction } from '../components/entrances/entranceLabels';
import { UnlockButton } from '../components/entrances/UnlockButton';
import { Badge } from '../components/ui/Badge';
import { Banner } from '../components/ui/Banner';
import { Card } from '../components/ui/Card';
import { DetailRow } from '../components/ui/DetailRow';
import { IconButton } from '../components/ui/IconButton';
import { ListItem } from '../components/ui/ListItem';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { useStackNavigation } from '../navigation/stack';
import type { ScreenProps } from '../navigation/types';
import { usePermission } from '../store/accountStore';
import { entranceListStore, entranceStore, toggleFavourite } from '../store/entranceStore';
import { useQuery } from '../store/query/queryStore';
import { formatCount } from '../utils/text';

function EntranceDetail({ entrance }: { entrance: Entrance }): ReactNode {
  const navigation = useStackNavigation();
  const canEdit = usePermission('sites:manage', entrance.orgId);
  const type = ENTRANCE_TYPES[entrance.type];
  const restriction = formatAccessRestriction(entrance);
  const isGranted = entrance.canUnlock || restriction !== null;
  const isFavourite = entrance.favouritePosition !== null;

  return (
    <Screen
      title="Entrance"
      footer={isGranted && <UnlockButton entrance={entrance} />}
      actions={
        <>
          {canEdit && (
            <IconButton
              icon="pencil-outline"
              label="Edit"
              onPress={() => navigation.navigate('EntranceForm', { entranceId: entrance.id })}
            />
          )}
          {isGranted && (
            <IconButton
              icon={isFavourite ? 'star' : 'star-outline'}
              label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
              color="primary"
              onPress={() => toggleFavourite(entrance)}
            />
          )}
        </>
      }
    >
      <Card>
        <ListItem
          icon={type.icon}
          title={entrance.name}
          caption={type.label}
          trailing={
            entrance.isOnline ? (
              <Badge label="Online" tone="success" />
            ) : (
              <Badge label="Entrance offline" tone="error" />
            )
          }
        />
      </Card>
      {entrance.cameraId !== null && entrance.canUnlock && (
        <EntranceCameraCard cameraId={entrance.cameraId} entranceName={entrance.name} />
      )}
      {restriction !== null && <Banner tone="warning" icon="clock-outline" message={restriction} />}
      <Section title="Location">
        <DetailRow label="Site" value={entrance.siteName} />
        <DetailRow label="Building" value={entrance.buildingName} />
        <DetailRow
          label="Location check"
          value={entrance.requireNearby ? `Within ${entrance.radiusM} m` : 'Off'}
        />
      </Section>
      <Section title="Door control">
        <DetailRow label="Controller" value={entrance.controllerSerial ?? 'Not assigned'} />
        {entrance.relay !== null && <DetailRow label="Relay" value={String(entrance.relay)} />}
        <DetailRow label="Unlocks for" value={formatCount(entrance.pulseSeconds, 'second')} />
      </Section>
    </Screen>
  );
}

export function EntranceDetailScreen({ route }: ScreenProps<'EntranceDetail'>): ReactNode {
  const { entranceId } = route.params;
  const query = useQuery(entranceStore, entranceId);
  // Home's cached list lets the screen open at once, and offline.
  const listedEntrance = useQuery(entranceListStore, null).data?.find(
    ({ id }) => id === entranceId,
  );
  const entrance = listedEntrance ?? query.data;
  return entrance ? (
    <EntranceDetail entrance={entrance} />
  ) : (
    <Screen title="Entrance">
      <QueryStatus query={query} />
    </Screen>
  );
}
