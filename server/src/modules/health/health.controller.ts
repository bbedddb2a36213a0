import type { ResponseOf } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { ApiError } from '#platform/http/api-error';
import { Context, Route, type PublicContext } from '#platform/http/route';
import { Settings } from '#platform/settings';

@Controller()
export class HealthController {
  constructor(private readonly settings: Settings) {}

  @Route('getHealth', 'public')
  async getHealth(@Context() { db }: PublicContext<'getHealth'>): Promise<ResponseOf<'getHealth'>> {
    await db.query('SELECT 1').catch(() => {
      throw new ApiError('unavailable');
    });
    return { status: 'ok' };
  }

  @Route('getServerInfo', 'public')
  getServerInfo(): ResponseOf<'getServerInfo'> {
    const { operatorEmail, identityProvider } = this.settings;
    return { operatorEmail, identityProviderName: identityProvider?.name ?? null };
  }
}
