import type { ResponseOf } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { ApiError } from '#platform/http/api-error';
import { Context, Route, type PublicContext } from '#platform/http/route';

@Controller()
export class HealthController {
  @Route('getHealth', 'public')
  async getHealth(@Context() { db }: PublicContext<'getHealth'>): Promise<ResponseOf<'getHealth'>> {
    await db.query('SELECT 1').catch(() => {
      throw new ApiError('unavailable');
    });
    return { status: 'ok' };
  }
}
