import type { BookingMessage, CourtRequest, Page } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { BookingChatService } from './booking-chat.service';
import { CHAT_ROLES, allowRequest } from './request-access';
import { getRequestView } from './request-views';

const allowChat = allowRequest(...CHAT_ROLES);

/** What both sides of a booking share: its state and its chat. */
@Controller()
export class BookingThreadController {
  constructor(private readonly chat: BookingChatService) {}

  @Route('getRequest', allowRequest(...CHAT_ROLES, 'viewer'))
  getRequest(@Context() context: RequestContext<'getRequest'>): Promise<CourtRequest> {
    return getRequestView(context, context.params.id);
  }

  @Route('listBookingMessages', allowChat)
  listMessages(
    @Context() context: RequestContext<'listBookingMessages'>,
  ): Promise<Page<BookingMessage>> {
    return this.chat.listMessages(context);
  }

  @Route('sendBookingMessage', allowChat)
  sendMessage(@Context() context: RequestContext<'sendBookingMessage'>): Promise<BookingMessage> {
    return this.chat.sendMessage(context);
  }

  @Route('markBookingMessagesRead', allowChat)
  markRead(@Context() context: RequestContext<'markBookingMessagesRead'>): Promise<void> {
    return this.chat.markRead(context);
  }
}
