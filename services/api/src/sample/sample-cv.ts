import { CvExportService } from '../cv-export/cv-export.service';
import { MediaService } from '../media/media.service';
import type { MemberWithFields } from '../profiles/members.service';
import { cycle, type SampleWorld } from './sample-world';

/** Uploads the CV of the member's first field, and gives its URL. */
export async function sampleCv({ services }: SampleWorld, { id, fields }: MemberWithFields): Promise<string> {
  const { name, content } = await services.get(CvExportService).pdf(id, cycle(fields, 0).id);
  return (await services.get(MediaService).saveMade(id, name, content)).url;
}
