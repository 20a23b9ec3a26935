import { ModerationService } from '../moderation/moderation.service';
import { cycle, daysAgo, type Planter } from './sample-world';

/** The sample professional is also a moderator, with something in the queue. */
export const plantReports: Planter = async ({ services, professional, members, vacancies }) => {
  const moderation = services.get(ModerationService);
  await moderation.setModerator(professional.id, true);
  await daysAgo(0.1, async () => {
    const reason = 'They told me last week that this job was already filled.';
    await moderation.report(cycle(members, 8).id, {
      targetType: 'vacancy',
      targetId: cycle(vacancies, 90).id,
      reason,
    });
    await moderation.report(cycle(members, 9).id, {
      targetType: 'member',
      targetId: cycle(members, 40).id,
      reason: '',
    });
  });
};
