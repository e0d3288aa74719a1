import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../navigation/stack';
import { usePermission } from '../../store/accountStore';
import { sizes } from '../../theme/tokens';
import type { HeadingNode } from '../../utils/siteTree';
import { SectionTitle } from '../ui/Section';
import { EditButton } from './TreeRow';

export function GroupHeading({ node: { group, isEmpty } }: { node: HeadingNode }): ReactNode {
  const navigation = useStackNavigation();
  const canEdit = usePermission('sites:manage');
  const name = group?.name ?? 'Other sites';
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <SectionTitle title={isEmpty ? `${name} · no sites yet` : name} />
      </View>
      {group && canEdit && (
        <EditButton
          name={name}
          onPress={() => navigation.navigate('BuildingGroupForm', { group })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  title: { flex: 1 },
});
