import type { AuthorizationRequest, Credentials } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { Context, Route, type PublicContext, type RequestContext } from '#platform/http/route';
import { EmailCodeService } from './email-code.service';
import { ExternalSignInService } from './external-sign-in.service';
import { SignOutService } from './sign-out.service';

@Controller()
export class AuthController {
  constructor(
    private readonly emailCodes: EmailCodeService,
    private readonly externalSignIns: ExternalSignInService,
    private readonly signOuts: SignOutService,
  ) {}

  @Route('requestEmailCode', 'public')
  requestEmailCode(@Context() context: PublicContext<'requestEmailCode'>): Promise<object> {
    return this.emailCodes.sendCode(context);
  }

  @Route('verifyEmailCode', 'public')
  verifyEmailCode(@Context() context: PublicContext<'verifyEmailCode'>): Promise<Credentials> {
    return this.emailCodes.verifyCode(context);
  }

  @Route('startExternalSignIn', 'public')
  startExternalSignIn(
    @Context() context: PublicContext<'startExternalSignIn'>,
  ): Promise<AuthorizationRequest> {
    return this.externalSignIns.startSignIn(context);
  }

  @Route('finishExternalSignIn', 'public')
  finishExternalSignIn(
    @Context() context: PublicContext<'finishExternalSignIn'>,
  ): Promise<Credentials> {
    return this.externalSignIns.finishSignIn(context);
  }

  @Route('signOut', 'signedIn')
  signOut(@Context() context: RequestContext<'signOut'>): Promise<void> {
    return this.signOuts.signOut(context);
  }
}
