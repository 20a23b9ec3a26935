import { SavedSearchService } from '../saved-searches/saved-searches.service';
import { daysAgo, type SampleWorld } from './sample-world';

export async function plantSavedSearches({ services, seeker }: SampleWorld): Promise<void> {
  const searches = services.get(SavedSearchService);
  await daysAgo(12, () => searches.create(seeker.id, { remote: true, minPay: 60_000, currency: 'USD' }));
  for (const { name } of seeker.fields) await daysAgo(6, () => searches.create(seeker.id, { field: name }));
}
