import { Controller, type StreamableFile } from '@nestjs/common';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { AccountDeletionService } from './account-deletion.service';
import { exportAccount } from './export-account';

@Controller()
export class AccountDataController {
  constructor(private readonly deletions: AccountDeletionService) {}

  @Route('exportMyData', 'signedIn')
  exportMyData(@Context() context: RequestContext<'exportMyData'>): Promise<StreamableFile> {
    return exportAccount(context);
  }

  @Route('deleteMe', 'signedIn')
  deleteMe(@Context() context: RequestContext<'deleteMe'>): Promise<void> {
    return this.deletions.deleteAccount(context);
  }
}
