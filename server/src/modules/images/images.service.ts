import { posix } from 'node:path';
import { buildPath, endpoints } from '@arba/domain';
import { Injectable, StreamableFile } from '@nestjs/common';
import type { ResizeOptions } from 'sharp';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import type { RequestContext } from '#platform/http/route';
import { ImageEntity } from './image.entity';
import { normalizeImage } from './normalize-image';

const PHOTO_SIZE: ResizeOptions = { width: 320, height: 320, fit: 'cover' };
const COURT_MAP_SIZE: ResizeOptions = {
  width: 1_600,
  height: 1_600,
  fit: 'inside',
  withoutEnlargement: true,
};

/** A user owns a photo, and a group owns a court map. */
type ImageOwner = { userId: string } | { groupId: string };

@Injectable()
export class ImagesService {
  /** Returns the stored image's path, relative to the API's base address. */
  async storeImage({ db }: UnitOfWork, owner: ImageOwner, bytes: Uint8Array): Promise<string> {
    const content = await normalizeImage(bytes, 'userId' in owner ? PHOTO_SIZE : COURT_MAP_SIZE);
    const { id } = await db.save(ImageEntity, { ...owner, content });
    return buildPath(endpoints.getImage.path, { id });
  }

  /** Deletes the image at a `path` that `storeImage` returned; does nothing for null. */
  async deleteImage({ db }: UnitOfWork, path: string | null): Promise<void> {
    if (path) await db.delete(ImageEntity, { id: posix.basename(path) });
  }

  async getImage({ db, params }: RequestContext<'getImage'>): Promise<StreamableFile> {
    const { content } = await db.findOneByOrFail(ImageEntity, { id: params.id });
    return new StreamableFile(content, { type: endpoints.getImage.produces });
  }
}
