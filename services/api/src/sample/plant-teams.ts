import { TeamService } from '../teams/teams.service';
import { cycle, daysAgo, type Planter } from './sample-world';

/** The employer gets a colleague, and has invited one more. */
export const plantTeams: Planter = async ({ services, employer, organizations, members, applications }) => {
  const teams = services.get(TeamService);
  const { id: orgId } = cycle(organizations, 0);
  const busy = new Set([
    ...applications.map(({ userId }) => userId),
    ...organizations.map(({ adminId }) => adminId),
  ]);
  const [colleague, invited] = members.filter(({ id }) => !busy.has(id));
  if (colleague) {
    await daysAgo(60, async () => {
      await teams.invite(employer.id, orgId, colleague.id);
      await teams.answer(colleague.id, orgId, true);
    });
  }
  if (invited) await daysAgo(2, () => teams.invite(employer.id, orgId, invited.id));
};
