import type { CreatedPin } from '@foyer/contract/pins';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { closeScreen, useStackNavigation } from '../../navigation/stack';
import { getServices } from '../../services';
import { showToast } from '../../store/feedbackStore';
import { maxFontScales, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { PinDetails } from './PinDetails';
import { formatShareMessage } from './pinLabels';

/** `pin` must come from component state, so that its code is in no store, cache or route. */
export function CreatedPinView({ pin }: { pin: CreatedPin }): ReactNode {
  const navigation = useStackNavigation();
  const { sharing } = getServices();

  function copyCode(): void {
    sharing.copyText(pin.code);
    showToast({ tone: 'success', message: 'PIN copied' });
  }

  function sharePin(): void {
    sharing
      .shareText(formatShareMessage(pin))
      .catch(() =>
        showToast({ tone: 'error', message: 'Sharing did not work. Copy the PIN instead.' }),
      );
  }

  // Done is not in the footer, where a double tap on "Create PIN" would reach it and lose the code.
  return (
    <Screen
      title="PIN created"
      actions={<Button label="Done" variant="text" onPress={() => closeScreen(navigation)} />}
      footer={
        <View style={styles.actions}>
          <Button
            label="Copy"
            icon="content-copy"
            variant="tonal"
            style={styles.action}
            onPress={copyCode}
          />
          <Button
            label="Share"
            icon="share-variant-outline"
            style={styles.action}
            onPress={sharePin}
          />
        </View>
      }
    >
      <Card isPadded>
        <AppText color="neutral" align="center">
          {pin.label ?? pin.userName}
        </AppText>
        <AppText
          variant="title"
          color="primary"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxFontScales.fixed}
          aria-label={[...pin.code].join(' ')}
          style={styles.code}
        >
          {pin.code}
        </AppText>
      </Card>
      <Banner
        tone="warning"
        icon="eye-off-outline"
        message="Copy or share it now. It will not be shown again."
      />
      <PinDetails pin={pin} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: spacing.sm, fontVariant: ['tabular-nums'] },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
