import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { formatEntryDates } from '@rung/shared/profiles';
import { MediaService } from '../media/media.service';
import { Settings } from '../platform/settings';
import { EntryService } from '../profiles/entries.service';
import type { MemberWithFields } from '../profiles/members.service';
import type { SampleWorld } from './sample-world';

/** Uploads a plain PDF of the member's entries, and gives its URL. */
export async function sampleCv({ services }: SampleWorld, member: MemberWithFields): Promise<string> {
  const { default: PdfDocument } = await import('pdfkit');
  const pdf = new PdfDocument()
    .fontSize(20)
    .text(member.displayName)
    .fontSize(11)
    .text('Sample CV')
    .moveDown();
  for (const entry of await services.get(EntryService).ofMember(member.id)) {
    pdf.text([entry.title, entry.organization, formatEntryDates(entry)].filter(Boolean).join(', '));
  }
  pdf.end();
  const content = await buffer(pdf);
  const path = join(services.get(Settings).folder('incoming'), member.id);
  await writeFile(path, content);
  const name = `${member.displayName} CV.pdf`;
  return (await services.get(MediaService).save(member.id, { path, name, bytes: content.length })).url;
}
