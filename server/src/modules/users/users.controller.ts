import type { Account } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { UsersService } from './users.service';

@Controller()
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Route('getMe', 'signedIn')
  getMe(@Context() context: RequestContext<'getMe'>): Promise<Account> {
    return this.users.getAccount(context);
  }

  @Route('updateMe', 'signedIn')
  updateMe(@Context() context: RequestContext<'updateMe'>): Promise<Account> {
    return this.users.updateAccount(context);
  }

  @Route('setMyPhoto', 'signedIn')
  setMyPhoto(@Context() context: RequestContext<'setMyPhoto'>): Promise<Account> {
    return this.users.replacePhoto(context, context.body);
  }

  @Route('deleteMyPhoto', 'signedIn')
  deleteMyPhoto(@Context() context: RequestContext<'deleteMyPhoto'>): Promise<Account> {
    return this.users.replacePhoto(context, null);
  }
}
