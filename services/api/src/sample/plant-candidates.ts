import { CandidateListService } from '../candidates/lists.service';
import { CandidateNoteService } from '../candidates/notes.service';
import { SavedCandidateSearchService } from '../candidates/saved-searches.service';
import { VacancyMatchService } from '../candidates/vacancy-matches.service';
import { InvitationService } from '../invitations/invitations.service';
import { PreferenceService } from '../preferences/preferences.service';
import { cycle, daysAgo, type Planter, type SampleWorld } from './sample-world';

async function plantPreferences({ services, seeker, members }: SampleWorld): Promise<void> {
  const preferences = services.get(PreferenceService);
  await preferences.update(seeker.id, {
    openToWork: true,
    places: ['Portland'],
    remote: true,
    minPay: 55_000,
  });
  for (const [index, { id, location }] of members.entries()) {
    if (index % 5 > 1) continue;
    const places = location?.split(',').slice(0, 1);
    await preferences.update(id, { openToWork: true, places, remote: index % 2 === 0, types: ['full'] });
  }
}

/** Another employer invites the job seeker to a vacancy that they have not applied for. */
async function inviteSeeker({
  services,
  seeker,
  employer,
  vacancies,
  applications,
}: SampleWorld): Promise<void> {
  const applied = applications.filter(({ userId }) => userId === seeker.id).map(({ vacancyId }) => vacancyId);
  const vacancy = vacancies.findLast(
    ({ id, adminId, fieldTags }) =>
      adminId !== employer.id && !applied.includes(id) && fieldTags.includes(cycle(seeker.fields, 0).name),
  );
  if (!vacancy) return;
  const message = 'Your ward staffing dashboard is just the kind of work we need. Would you take a look?';
  await daysAgo(0.05, () =>
    services.get(InvitationService).send(vacancy.adminId, vacancy.id, { userId: seeker.id, message }),
  );
}

export const plantCandidates: Planter = async (world) => {
  const { services, employer, seeker } = world;
  const { id: orgId } = cycle(world.organizations, 0);
  await plantPreferences(world);
  await inviteSeeker(world);

  const lists = services.get(CandidateListService);
  const invitations = services.get(InvitationService);
  const list = await daysAgo(9, () => lists.create(employer.id, orgId, 'Worth a call'));
  const open = world.vacancies.filter((vacancy) => vacancy.orgId === orgId && vacancy.status === 'open');
  for (const [index, { id: vacancyId, title }] of open.slice(-3).entries()) {
    const { items } = await daysAgo(2, () =>
      services.get(VacancyMatchService).page(employer.id, vacancyId, { limit: 4 }),
    );
    const chosen = items.find(
      ({ userId, applications }) => userId !== seeker.id && applications.length === 0,
    );
    if (!chosen) continue;
    const { userId, fieldId } = chosen;
    await daysAgo(2, async () => {
      await lists.add(employer.id, list.id, userId, fieldId);
      await services
        .get(CandidateNoteService)
        .add(employer.id, { orgId, userId }, `Looks right for ${title}. Ask about their notice period.`);
      const invitation = await invitations.send(employer.id, vacancyId, { userId });
      if (index === 0) await invitations.decline(userId, invitation.id);
    });
  }
  await services
    .get(SavedCandidateSearchService)
    .create(employer.id, orgId, { q: 'nurse OR midwife', openToWork: true });
};
