import { hasPermission, ROLE_LABELS } from '@foyer/contract/roles';
import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/stack';
import { selectOrganisation, useAccount, useMembership } from '../../store/accountStore';
import { OptionSheet } from '../form/OptionSheet';
import { ListItem } from '../ui/ListItem';
import { Section } from '../ui/Section';

export function OrganisationSection(): ReactNode {
  const navigation = useStackNavigation();
  const { memberships } = useAccount();
  const { orgId, orgName, role } = useMembership();
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseOrganisation(chosenOrgId: string): void {
    setIsChoosing(false);
    selectOrganisation(chosenOrgId);
  }

  return (
    <>
      <Section title="Organisation">
        <ListItem
          icon="domain"
          title={orgName}
          caption={ROLE_LABELS[role]}
          onPress={
            hasPermission(role, 'organisation:manage')
              ? () => navigation.navigate('OrganisationForm')
              : undefined
          }
        />
        {memberships.length > 1 && (
          <ListItem
            icon="swap-horizontal"
            title="Switch organisation"
            caption="Doors and calls always cover all of them"
            onPress={() => setIsChoosing(true)}
          />
        )}
      </Section>
      {isChoosing && (
        <OptionSheet
          title="Organisation"
          role="radio"
          options={memberships.map((membership) => ({
            value: membership.orgId,
            label: membership.orgName,
            caption: ROLE_LABELS[membership.role],
          }))}
          selectedValues={[orgId]}
          onSelect={chooseOrganisation}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
