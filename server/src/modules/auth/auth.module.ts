import { Module } from '@nestjs/common';
import { UsersModule } from '#modules/users/users.module';
import { AuthController } from './auth.controller';
import { EmailCodeService } from './email-code.service';
import { ExternalSignInService } from './external-sign-in.service';
import { SignOutService } from './sign-out.service';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [EmailCodeService, ExternalSignInService, SignOutService],
})
export class AuthModule {}
