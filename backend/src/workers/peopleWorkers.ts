import type { WorkerDefinitions } from '../core/jobs';
import { inviteMailJob } from '../services/guests/inviteMail';
import { welcomeMailJob } from '../services/people/welcomeMail';
import { keypadAlertJob } from '../services/pins/keypadMail';

export const peopleWorkers: WorkerDefinitions = {
  jobs: [welcomeMailJob, inviteMailJob, keypadAlertJob],
};
