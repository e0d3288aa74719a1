import type { DeliveryStatus } from '@foyer/contract/common';
import type { GuestInvite, InviteState } from '@foyer/contract/guestInvites';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { revokeGuestInvite } from '../../api/guestInvites';
import { useStackNavigation } from '../../navigation/stack';
import { resendInvite } from '../../store/guestInviteStore';
import { spacing } from '../../theme/tokens';
import { getServerTime } from '../../utils/serverClock';
import { formatNameSummary } from '../../utils/text';
import { formatDate, formatDateTime } from '../../utils/time';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { DetailSheet } from '../ui/DetailSheet';
import { ListItem } from '../ui/ListItem';
import { Section } from '../ui/Section';

const STATE_BADGES: Record<InviteState, BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  expired: { label: 'Expired', tone: 'neutral' },
  revoked: { label: 'Revoked', tone: 'error' },
};

const DELIVERY_LABELS: Record<DeliveryStatus, string> = {
  pending: 'Sending',
  sent: 'Sent',
  failed: 'Failed',
};

function canResend(invite: GuestInvite): boolean {
  return invite.state !== 'revoked' && Date.parse(invite.validTo) > getServerTime();
}

function GuestInviteSheet({
  invite,
  onClose,
}: {
  invite: GuestInvite;
  onClose(): void;
}): ReactNode {
  const navigation = useStackNavigation();

  function closeAndRun(runAction: (invite: GuestInvite) => void): void {
    onClose();
    runAction(invite);
  }

  function openForm({ id: inviteId }: GuestInvite): void {
    navigation.navigate('GuestInviteForm', { inviteId });
  }

  const revokeAction = {
    label: 'Revoke invite',
    confirmation: {
      title: 'Revoke this invite?',
      message: `The guest access of ${invite.email} ends at once.`,
      confirmLabel: 'Revoke',
    },
    sendRequest: () => revokeGuestInvite(invite.id),
    successMessage: 'Invite revoked',
  };

  return (
    <DetailSheet
      title={invite.name}
      footer={
        invite.state !== 'revoked' && (
          <View style={styles.actions}>
            <Button
              label="Change"
              accessibilityLabel="Change times or entrances"
              icon="pencil-outline"
              variant="tonal"
              style={styles.action}
              onPress={() => closeAndRun(openForm)}
            />
            {canResend(invite) && (
              <Button
                label="Resend"
                accessibilityLabel="Resend invite"
                icon="email-outline"
                variant="tonal"
                style={styles.action}
                onPress={() => closeAndRun(resendInvite)}
              />
            )}
          </View>
        )
      }
      destructiveAction={invite.state === 'revoked' ? undefined : revokeAction}
      onClose={onClose}
    >
      <Section>
        <DetailRow label="Email" value={invite.email} />
        <DetailRow label="Invite" value={DELIVERY_LABELS[invite.deliveryStatus]} />
        <DetailRow label="Entrances" value={invite.entranceNames.join(', ') || 'None'} />
        <DetailRow label="Valid from" value={formatDateTime(invite.validFrom, invite.timezone)} />
        <DetailRow label="Valid to" value={formatDateTime(invite.validTo, invite.timezone)} />
      </Section>
    </DetailSheet>
  );
}

export function GuestInviteRow({ invite }: { invite: GuestInvite }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const dates = new Set(
    [invite.validFrom, invite.validTo].map((instant) => formatDate(instant, invite.timezone)),
  );
  return (
    <Card>
      <ListItem
        icon="account-clock-outline"
        title={invite.name}
        caption={`${formatNameSummary(invite.entranceNames)}\n${[...dates].join(' – ')}`}
        trailing={<Badge {...STATE_BADGES[invite.state]} />}
        onPress={() => setIsOpen(true)}
      />
      {invite.deliveryStatus === 'failed' && canResend(invite) && (
        <View style={styles.failure}>
          <Banner
            tone="error"
            message={`Sending to ${invite.email} failed`}
            action={{ label: 'Retry', onPress: () => resendInvite(invite) }}
          />
        </View>
      )}
      {isOpen && <GuestInviteSheet invite={invite} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  failure: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
