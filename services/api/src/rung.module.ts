import { type DynamicModule, Module } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module';
import { ApplicationsModule } from './applications/applications.module';
import { BlocksModule } from './blocks/blocks.module';
import { CandidatesModule } from './candidates/candidates.module';
import { ChatModule } from './chat/chat.module';
import { CvExportModule } from './cv-export/cv-export.module';
import { CvImportModule } from './cv-import/cv-import.module';
import { CvsModule } from './cvs/cvs.module';
import { FollowsModule } from './follows/follows.module';
import { GroupsModule } from './groups/groups.module';
import { HiringModule } from './hiring/hiring.module';
import { InstanceModule } from './instance/instance.module';
import { InvitationsModule } from './invitations/invitations.module';
import { JobsModule } from './jobs/jobs.module';
import { MailModule } from './mail/mail.module';
import { MatchingModule } from './matching/matching.module';
import { MediaModule } from './media/media.module';
import { ModerationModule } from './moderation/moderation.module';
import { NotificationsModule } from './notifications/notifications.module';
import { OpportunitiesModule } from './opportunities/opportunities.module';
import { OrganizationsModule } from './organizations/organizations.module';
import { PagesModule } from './pages/pages.module';
import { PlatformModule } from './platform/platform.module';
import type { Settings } from './platform/settings';
import { PostsModule } from './posts/posts.module';
import { PreferencesModule } from './preferences/preferences.module';
import { PresenceModule } from './presence/presence.module';
import { ProfilesModule } from './profiles/profiles.module';
import { PublicPagesModule } from './public-pages/public-pages.module';
import { RecommendationsModule } from './recommendations/recommendations.module';
import { SampleModule } from './sample/sample.module';
import { SelfServiceModule } from './self-service/self-service.module';
import { SavedSearchesModule } from './saved-searches/saved-searches.module';
import { SearchIndexModule } from './search-index/search-index.module';
import { SearchModule } from './search/search.module';
import { SocketModule } from './socket/socket.module';
import { TodayModule } from './today/today.module';
import { TrackerFilesModule } from './tracker-files/tracker-files.module';
import { TeamsModule } from './teams/teams.module';
import { SuggestedJobsModule } from './suggested-jobs/suggested-jobs.module';
import { VacanciesModule } from './vacancies/vacancies.module';
import { VocabularyModule } from './vocabulary/vocabulary.module';
import { VacancyImportModule } from './vacancy-import/vacancy-import.module';

/** The domains, lowest first: each may depend only on those before it. */
@Module({
  imports: [
    InstanceModule,
    MediaModule,
    ProfilesModule,
    AccountsModule,
    NotificationsModule,
    MailModule,
    BlocksModule,
    SocketModule,
    ChatModule,
    OrganizationsModule,
    TeamsModule,
    VacanciesModule,
    VacancyImportModule,
    PreferencesModule,
    FollowsModule,
    GroupsModule,
    PostsModule,
    RecommendationsModule,
    ApplicationsModule,
    VocabularyModule,
    MatchingModule,
    CvsModule,
    CvExportModule,
    CvImportModule,
    OpportunitiesModule,
    TrackerFilesModule,
    SearchIndexModule,
    HiringModule,
    JobsModule,
    SuggestedJobsModule,
    SavedSearchesModule,
    SearchModule,
    InvitationsModule,
    CandidatesModule,
    PagesModule,
    TodayModule,
    PublicPagesModule,
    PresenceModule,
    PagesModule,
    ModerationModule,
    SelfServiceModule,
    SampleModule,
  ],
})
export class RungModule {
  static forSettings(settings: Settings): DynamicModule {
    return { module: RungModule, imports: [PlatformModule.forSettings(settings)] };
  }
}
