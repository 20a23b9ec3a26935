import type { INestApplicationContext } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { OperatorError } from '../platform/operator-error';
import { MemberService } from '../profiles/members.service';
import { members } from '../profiles/profiles.tables';
import { plantApplications } from './plant-applications';
import { plantCandidates } from './plant-candidates';
import { plantCorrespondence } from './plant-correspondence';
import { plantEmployers } from './plant-employers';
import { plantHiring, plantQuestions } from './plant-hiring';
import { plantMailChoices } from './plant-mail-choices';
import { plantOpportunities } from './plant-opportunities';
import { plantMembers } from './plant-members';
import { plantReports } from './plant-reports';
import { plantSavedSearches } from './plant-saved-searches';
import { plantPosts } from './plant-posts';
import { plantTeams } from './plant-teams';
import { plantPresence } from './plant-presence';
import { SAMPLE_ACCOUNTS } from './sample-accounts';
import type { Planter, SampleWorld } from './sample-world';

const PLANTERS: Planter[] = [
  // One line a feature; each may build on those before it.
  plantMailChoices,
  plantEmployers,
  plantPosts,
  plantCorrespondence,
  plantReports,
  plantQuestions,
  plantApplications,
  plantOpportunities,
  plantHiring,
  plantSavedSearches,
  plantTeams,
  plantCandidates,
  plantPresence,
];

/** Fills an empty database, all or nothing. One that already has the sample world is left as it is. */
export async function plantSampleWorld(services: INestApplicationContext): Promise<void> {
  const db = services.get(Database);
  const planted = await Promise.all(
    Object.values(SAMPLE_ACCOUNTS).map(({ email }) => services.get(MemberService).byEmail(email)),
  );
  if (planted.some(Boolean)) return;
  if ((await db.orm.$count(members)) > 0) {
    throw new OperatorError(
      'This database has real members, and sample accounts would let anyone in. Drop --sample.',
    );
  }
  await db.transaction(async () => {
    const people = await plantMembers(services);
    const world: SampleWorld = { services, ...people, organizations: [], vacancies: [], applications: [] };
    for (const plant of PLANTERS) await plant(world);
  });
}
