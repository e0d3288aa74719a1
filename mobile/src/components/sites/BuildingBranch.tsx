import type { ReactNode } from 'react';
import type { Expansion } from '../../hooks/useExpansion';
import { useStackNavigation } from '../../navigation/stack';
import { usePermission } from '../../store/accountStore';
import type { BuildingNode } from '../../utils/siteTree';
import { formatCount } from '../../utils/text';
import { ENTRANCE_TYPES } from '../entrances/entranceLabels';
import { TreeBranch, TreeRow } from './TreeRow';

interface Props extends Expansion {
  node: BuildingNode;
}

export function BuildingBranch({ node, isExpanded, toggleExpansion }: Props): ReactNode {
  const navigation = useStackNavigation();
  const canEdit = usePermission('sites:manage');
  const { entrances, unitCount, ...building } = node;
  const { siteId, id: buildingId } = building;
  return (
    <>
      <TreeRow
        icon="office-building-outline"
        title={building.name}
        isExpanded={isExpanded}
        onPress={toggleExpansion}
        onEdit={
          canEdit ? () => navigation.navigate('BuildingForm', { siteId, building }) : undefined
        }
      />
      {isExpanded && (
        <TreeBranch>
          {entrances.map(({ id, name, type, controllerId }) => (
            <TreeRow
              key={id}
              icon={ENTRANCE_TYPES[type].icon}
              title={name}
              caption={controllerId ? undefined : 'No controller'}
              onPress={() => navigation.navigate('EntranceDetail', { entranceId: id })}
            />
          ))}
          <TreeRow
            icon="home-outline"
            title={unitCount > 0 ? formatCount(unitCount, 'unit') : 'No units yet'}
            onPress={() => navigation.navigate('Units', { building })}
          />
          {canEdit && (
            <TreeRow
              variant="action"
              icon="plus"
              title="Add entrance"
              onPress={() => navigation.navigate('EntranceForm', { siteId, buildingId })}
            />
          )}
        </TreeBranch>
      )}
    </>
  );
}
