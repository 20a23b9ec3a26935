import { ChatService } from '../chat/chat.service';
import { found } from '../platform/http/refusals';
import type { MemberWithFields } from '../profiles/members.service';
import { RecommendationService } from '../recommendations/recommendations.service';
import { RequestService } from '../recommendations/requests.service';
import { castAs, readNetworkScript } from './network-script';
import { cycle, daysAgo, type Planter } from './sample-world';

/** Recommendations, requests for them, and conversations. */
export const plantCorrespondence: Planter = async (world) => {
  const { services } = world;
  const { recommendations, requests, conversations } = readNetworkScript();
  const lead = (role: string): MemberWithFields => cycle(castAs(world, role), 0);

  for (const { for: role, field, by, text } of recommendations) {
    const subject = lead(role);
    const fieldId = found(
      subject.fields.find(({ name }) => name === field),
      'field',
    ).id;
    await daysAgo(45, () => services.get(RequestService).ask(subject.id, { toUserId: lead(by).id, fieldId }));
    await daysAgo(42, () =>
      services.get(RecommendationService).write(lead(by).id, { subjectId: subject.id, fieldId, text }),
    );
  }
  for (const { to, by, message } of requests) {
    const { id, fields } = lead(by);
    await daysAgo(1.5, () =>
      services.get(RequestService).ask(id, { toUserId: lead(to).id, fieldId: cycle(fields, 0).id, message }),
    );
  }
  for (const { between, lines } of conversations) {
    for (const [index, line] of lines.entries()) {
      const [senderId, recipientId] = [lead(cycle(between, index)).id, lead(cycle(between, index + 1)).id];
      await daysAgo(0.8 - index / 5, async () => {
        const chat = services.get(ChatService);
        const { threadId } = await chat.sendTo(senderId, recipientId, line);
        await chat.markRead(senderId, { threadId });
      });
    }
  }
};
