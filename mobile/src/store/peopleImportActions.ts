import {
  IMPORT_CHANGED_CODE,
  IMPORT_SIZE_MESSAGE,
  IMPORT_TEMPLATE,
  MAX_IMPORT_BYTES,
  type ImportFile,
  type ImportPreview,
} from '@foyer/contract/peopleImport';
import { ApiError } from '../api/ApiError';
import { applyPeopleImport, previewPeopleImport } from '../api/peopleImport';
import { getServices } from '../services';
import { refreshQueries } from './query/queryStore';

export interface PeopleImport {
  fileName: string;
  file: ImportFile;
  preview: ImportPreview;
  /** `changed` means that `preview` has replaced one that the backend refused as out of date. */
  status: 'previewed' | 'changed' | 'applied';
}

export async function shareImportTemplate(): Promise<void> {
  const { files, sharing } = getServices();
  await sharing.shareCsvFiles([await files.writeTextFile('foyer-people.csv', IMPORT_TEMPLATE)]);
}

export async function previewImport(fileName: string, file: ImportFile): Promise<PeopleImport> {
  return { fileName, file, preview: await previewPeopleImport(file), status: 'previewed' };
}

/** Resolves with null if the user dismisses the picker. */
export async function pickImportFile(orgId: string): Promise<PeopleImport | null> {
  const pickedFile = await getServices().files.pickCsvFile(MAX_IMPORT_BYTES);
  if (pickedFile.status === 'tooLarge') throw new ApiError('file_too_large', IMPORT_SIZE_MESSAGE);
  if (pickedFile.status !== 'picked') return null;
  return previewImport(pickedFile.name, { orgId, contentBase64: pickedFile.contentBase64 });
}

export async function confirmImport(
  peopleImport: PeopleImport,
  sendWelcomeEmails: boolean,
): Promise<PeopleImport> {
  const { fileName, file, preview } = peopleImport;
  try {
    await applyPeopleImport({ ...file, planHash: preview.planHash, sendWelcomeEmails });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === IMPORT_CHANGED_CODE)) throw error;
    return { ...(await previewImport(fileName, file)), status: 'changed' };
  }
  getServices().haptics.playFeedback('success');
  void refreshQueries();
  return { ...peopleImport, status: 'applied' };
}
