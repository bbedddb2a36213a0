export { AuthModule } from './auth/auth.module';
export { ClubsModule } from './clubs/clubs.module';
export { GroupsModule } from './groups/groups.module';
export { HealthModule } from './health/health.module';
export { InvitesModule } from './invites/invites.module';
export { NoticesModule } from './notices/notices.module';
export { SessionsModule } from './sessions/sessions.module';
export { UsersModule } from './users/users.module';
