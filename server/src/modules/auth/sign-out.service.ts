import { Injectable } from '@nestjs/common';
import { TokenService } from '#platform/auth/token.service';
import type { RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';

@Injectable()
export class SignOutService {
  constructor(
    private readonly tokens: TokenService,
    private readonly live: LiveUpdates,
  ) {}

  async signOut(context: RequestContext<'signOut'>): Promise<void> {
    const { userId, tokenId, body } = context;
    await this.tokens.revokeTokens(context, body.everywhere ? { userId } : { id: tokenId });
    this.live.reconnectUser(context, userId);
  }
}
