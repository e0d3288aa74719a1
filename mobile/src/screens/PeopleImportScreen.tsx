import type { ImportSummary } from '@foyer/contract/peopleImport';
import { useState, type ReactNode } from 'react';
import { ImportInstructions } from '../components/peopleImport/ImportInstructions';
import { ImportResult } from '../components/peopleImport/ImportResult';
import { ImportReview } from '../components/peopleImport/ImportReview';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { SwitchRow } from '../components/ui/SwitchRow';
import { useAsyncActions } from '../hooks/useAsyncActions';
import { useStackNavigation } from '../navigation/stack';
import { useMembership } from '../store/accountStore';
import { useConnectivityStore } from '../store/connectivityStore';
import {
  confirmImport,
  pickImportFile,
  previewImport,
  shareImportTemplate,
  type PeopleImport,
} from '../store/peopleImportActions';
import { formatCount } from '../utils/text';

const TITLE = 'Import people';
const CHANGED_MESSAGE =
  'People or sites have changed since the preview. This is the new preview: check it again.';

function getChangedRowCount({ rowCounts }: ImportSummary): number {
  return rowCounts.created + rowCounts.updated;
}

function getConfirmLabel(summary: ImportSummary): string {
  const rowCount = getChangedRowCount(summary);
  if (rowCount === 0) return 'Nothing to import';
  const label = `Import ${formatCount(rowCount, 'row')}`;
  const { rejected } = summary.rowCounts;
  return rejected > 0 ? `${label}, skip ${rejected.toLocaleString('en-GB')}` : label;
}

export function PeopleImportScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { orgId } = useMembership();
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const { pendingAction, errorMessage, runAction } = useAsyncActions<'import' | 'template'>();
  const [peopleImport, setPeopleImport] = useState<PeopleImport | null>(null);
  const [sendWelcomeEmails, setSendWelcomeEmails] = useState(false);
  const errorBanner = errorMessage !== undefined && <Banner tone="error" message={errorMessage} />;

  /** A step that resolves with null keeps the current state. */
  function runStep(getNextState: () => Promise<PeopleImport | null>): void {
    void runAction('import', async () => setPeopleImport((await getNextState()) ?? peopleImport));
  }

  function chooseFile(): void {
    runStep(() => pickImportFile(orgId));
  }

  if (!peopleImport) {
    return (
      <Screen
        title={TITLE}
        footer={
          <>
            {errorBanner}
            <Button
              label="Choose file"
              isLoading={pendingAction === 'import'}
              isDisabled={!isConnected}
              onPress={chooseFile}
            />
            <Button
              label="Get the template"
              variant="text"
              onPress={() => runAction('template', shareImportTemplate)}
            />
          </>
        }
      >
        <ImportInstructions />
      </Screen>
    );
  }

  const { fileName, file, preview, status } = peopleImport;
  const screenProps = { title: TITLE, subtitle: fileName, isScrollable: false };
  if (status === 'applied') {
    return (
      <Screen {...screenProps} footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <ImportResult preview={preview} hasSentWelcomeEmails={sendWelcomeEmails} />
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      actions={
        <IconButton icon="file-replace-outline" label="Choose another file" onPress={chooseFile} />
      }
      footer={
        <>
          {errorBanner ||
            (status === 'changed' && <Banner tone="warning" message={CHANGED_MESSAGE} />)}
          <Button
            label={getConfirmLabel(preview)}
            isLoading={pendingAction === 'import'}
            isDisabled={!isConnected || getChangedRowCount(preview) === 0}
            onPress={() => runStep(() => confirmImport(peopleImport, sendWelcomeEmails))}
          />
        </>
      }
    >
      <ImportReview
        key={preview.planHash}
        peopleImport={peopleImport}
        onChangeDateOrder={(dateOrder) =>
          runStep(() => previewImport(fileName, { ...file, dateOrder }))
        }
      >
        {preview.createdPersonCount > 0 && (
          <Card>
            <SwitchRow
              title="Send welcome emails"
              value={sendWelcomeEmails}
              onChange={setSendWelcomeEmails}
            />
          </Card>
        )}
      </ImportReview>
    </Screen>
  );
}
