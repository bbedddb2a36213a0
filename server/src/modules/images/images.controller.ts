import { Controller, Header, type StreamableFile } from '@nestjs/common';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { allowImage } from './image-access';
import { ImagesService } from './images.service';

@Controller()
export class ImagesController {
  constructor(private readonly images: ImagesService) {}

  @Route('getImage', allowImage('viewer'))
  @Header('cache-control', 'private, max-age=31536000, immutable')
  @Header('vary', 'authorization')
  getImage(@Context() context: RequestContext<'getImage'>): Promise<StreamableFile> {
    return this.images.getImage(context);
  }
}
