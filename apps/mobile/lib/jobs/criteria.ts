import { useNavigation } from '@react-navigation/native';
import { jobQuery, type JobQuery } from '@rung/shared/jobs';

const linkedSearch = jobQuery.omit({ cursor: true, limit: true, orgId: true });

/** All that a member can ask of Jobs. It lives in the screen's link, so it survives a reload and can be shared. */
export type JobChoices = Omit<JobQuery, 'cursor' | 'limit' | 'orgId'>;
export type JobsLink = Partial<Record<keyof JobChoices, string>>;

/** What a link asks for, without any part that makes no sense. */
function readJobsLink(link: JobsLink): JobChoices {
  const parts = Object.entries(link).map(
    ([name, text]) => linkedSearch.safeParse({ [name]: text || undefined }).data,
  );
  return parts.reduce<JobChoices>((choices, part) => ({ ...choices, ...part }), {});
}

/** Every choice is named, so that the link leaves nothing of an earlier search behind. */
export function writeJobsLink(choices: JobChoices): JobsLink {
  const linked = { ...choices, currency: choices.minPay ? choices.currency : undefined };
  return Object.fromEntries(
    linkedSearch.keyof().options.map((name) => [name, linked[name]?.toString() || undefined]),
  );
}

export function useJobChoices(link: JobsLink): [JobChoices, (changes: JobChoices) => void] {
  // Its own route, since the last keystroke may settle after another screen has opened.
  const navigation = useNavigation<{ setParams: (link: JobsLink) => void }>();
  const choices = readJobsLink(link);
  return [choices, (changes) => navigation.setParams(writeJobsLink({ ...choices, ...changes }))];
}
