import type { WorkerDefinitions } from '../core/jobs';
import { inviteMailJob } from '../services/guests/inviteMail';
import { welcomeMailJob } from '../services/people/welcomeMail';

export const peopleWorkers: WorkerDefinitions = { jobs: [welcomeMailJob, inviteMailJob] };
