import type { ReminderSchedule, ReminderSettings } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { RemindersService } from './reminders.service';

@Controller()
export class RemindersController {
  constructor(private readonly reminders: RemindersService) {}

  @Route('getReminders', 'signedIn')
  getReminders(@Context() context: RequestContext<'getReminders'>): Promise<ReminderSchedule> {
    return this.reminders.getReminders(context);
  }

  @Route('updateReminders', 'signedIn')
  updateReminders(
    @Context() context: RequestContext<'updateReminders'>,
  ): Promise<ReminderSettings> {
    return this.reminders.updateReminders(context);
  }

  @Route('reportDeviceReminders', 'signedIn')
  reportDeviceReminders(
    @Context() context: RequestContext<'reportDeviceReminders'>,
  ): Promise<void> {
    return this.reminders.reportDeviceReminders(context);
  }
}
