import type { ImportPreview } from '@foyer/contract/peopleImport';
import type { ReactNode } from 'react';
import { formatCount } from '../../utils/text';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { ImportRowList } from './ImportRowList';
import { ImportTotals } from './ImportTotals';

interface Props {
  preview: ImportPreview;
  hasSentWelcomeEmails: boolean;
}

function getResultMessage({ preview, hasSentWelcomeEmails }: Props): string {
  if (preview.createdPersonCount === 0) return 'The changes have been saved.';
  return hasSentWelcomeEmails
    ? 'Welcome emails are on their way.'
    : 'No emails were sent. New people can sign in with their email address.';
}

export function ImportResult(props: Props): ReactNode {
  const rejectedRows = props.preview.rows.filter((row) => row.outcome === 'rejected');
  return (
    <ImportRowList rows={rejectedRows}>
      <EmptyState
        icon="check"
        tone="success"
        title="Import complete"
        message={getResultMessage(props)}
      />
      <ImportTotals summary={props.preview} />
      {rejectedRows.length > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(rejectedRows.length, 'row was', 'rows were')} left out. Correct the file and import it again. Nobody is added twice.`}
        />
      )}
    </ImportRowList>
  );
}
