import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GetExpansion } from '../../hooks/useExpansion';
import { useStackNavigation } from '../../navigation/stack';
import { usePermission } from '../../store/accountStore';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import type { SiteNode } from '../../utils/siteTree';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { BuildingBranch } from './BuildingBranch';
import { TreeRow } from './TreeRow';

const MAX_EXPANDED_BUILDING_COUNT = 3;

interface Props {
  node: SiteNode;
  isOnlySite: boolean;
  getExpansion: GetExpansion;
}

function CardSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().section}>
      <AppText role="heading" variant="caption" color="neutral">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SiteCard({ node, isOnlySite, getExpansion }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const canEdit = usePermission('sites:manage');
  const { buildings, entranceGroups, isFiltered, ...site } = node;
  const siteId = site.id;
  const { isExpanded, toggleExpansion } = getExpansion(siteId, isOnlySite || isFiltered);
  const areBuildingsExpanded = isFiltered || buildings.length <= MAX_EXPANDED_BUILDING_COUNT;

  return (
    <Card style={styles.card}>
      <TreeRow
        variant="root"
        icon="map-marker-outline"
        title={site.name}
        caption={`${formatCount(site.buildingCount, 'building')}, ${formatCount(site.entranceCount, 'entrance')}`}
        isExpanded={isExpanded}
        onPress={toggleExpansion}
        onEdit={canEdit ? () => navigation.navigate('SiteForm', { site }) : undefined}
      />
      {isExpanded && (canEdit || buildings.length > 0) && (
        <CardSection title="Buildings">
          {buildings.map((building) => (
            <BuildingBranch
              key={building.id}
              node={building}
              {...getExpansion(building.id, areBuildingsExpanded)}
            />
          ))}
          {canEdit && (
            <TreeRow
              variant="action"
              icon="plus"
              title="Add building"
              onPress={() => navigation.navigate('BuildingForm', { siteId })}
            />
          )}
        </CardSection>
      )}
      {isExpanded && (canEdit || entranceGroups.length > 0) && (
        <CardSection title="Entrance groups">
          {entranceGroups.map(({ entranceNames, ...group }) => (
            <TreeRow
              key={group.id}
              icon="key-chain-variant"
              title={group.name}
              caption={entranceNames.join(', ') || 'No entrances'}
              onPress={
                canEdit
                  ? () => navigation.navigate('EntranceGroupForm', { siteId, group })
                  : undefined
              }
            />
          ))}
          {canEdit && (
            <TreeRow
              variant="action"
              icon="plus"
              title="Add entrance group"
              onPress={() => navigation.navigate('EntranceGroupForm', { siteId })}
            />
          )}
        </CardSection>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.sm, paddingLeft: spacing.md },
  section: {
    paddingTop: spacing.md,
    paddingLeft: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
