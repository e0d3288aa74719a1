import type { Controller } from '@foyer/contract/devices';
import { useState, type ReactNode } from 'react';
import { runControllerTest } from '../../api/devices';
import { useAsyncActions } from '../../hooks/useAsyncActions';
import { useStackNavigation } from '../../navigation/stack';
import { useConnectivityStore } from '../../store/connectivityStore';
import { testReportListStore } from '../../store/deviceStore';
import { refreshQueries } from '../../store/query/queryStore';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';

interface SheetProps {
  entranceNames: string[];
  onConfirm(pulseRelays: boolean): void;
  onClose(): void;
}

function TestOptionsSheet({ entranceNames, onConfirm, onClose }: SheetProps): ReactNode {
  const hasEntrances = entranceNames.length > 0;
  return (
    <BottomSheet
      title="Test this controller?"
      onClose={onClose}
      footer={
        <>
          <Button label="Test without unlocking" onPress={() => onConfirm(false)} />
          {hasEntrances && (
            <Button
              label={`Test and unlock ${formatCount(entranceNames.length, 'entrance')}`}
              variant="tonal"
              tone="warning"
              onPress={() => onConfirm(true)}
            />
          )}
        </>
      }
    >
      <AppText color="neutral">
        It checks its link, clock, panels, cameras and relays. The report is emailed to your
        organisation.
      </AppText>
      {hasEntrances && (
        <AppText color="neutral">
          {`Unlocking also tests the locks. These entrances will open together: ${entranceNames.join(', ')}.`}
        </AppText>
      )}
    </BottomSheet>
  );
}

export function RunTestButton({ controller }: { controller: Controller }): ReactNode {
  const navigation = useStackNavigation();
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const { pendingAction, errorMessage, runAction } = useAsyncActions<'test'>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRunning = pendingAction !== undefined;

  async function runTest(pulseRelays: boolean): Promise<void> {
    setIsSheetOpen(false);
    const { controllerId, id: reportId } = await runControllerTest(controller.id, pulseRelays);
    void refreshQueries(testReportListStore);
    if (navigation.isFocused()) navigation.navigate('TestReport', { controllerId, reportId });
  }

  return (
    <>
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
      <Button
        label={isRunning ? 'Testing…' : 'Run test'}
        icon="clipboard-check-outline"
        isLoading={isRunning}
        isDisabled={!isConnected}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TestOptionsSheet
          entranceNames={controller.entrances.map(({ name }) => name)}
          onConfirm={(pulseRelays) => runAction('test', () => runTest(pulseRelays))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
