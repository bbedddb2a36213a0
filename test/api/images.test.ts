import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { posix } from 'node:path';
import { LIMITS } from '@arba/domain';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createGroup } from '../support/factories';
import { createBlankImage, createCameraPhoto } from '../support/images';
import type { TestUser } from '../support/testServer';
import { setUpServer } from './setUpServer';

const server = await setUpServer();
const cameraPhoto = await createCameraPhoto();

/** Returns the input of `getImage` for the stored photo. */
async function uploadPhoto(user: TestUser, body: Uint8Array = cameraPhoto) {
  const { photoUrl } = await user.call('setMyPhoto', { body });
  return { params: { id: posix.basename(photoUrl) } };
}

describe('a stored photo', async () => {
  const user = await server.createUser();
  const stored = await user.call('getImage', await uploadPhoto(user));

  it('is turned upright', async () => {
    const topEndCorner = { left: 300, top: 10, width: 1, height: 1 };

    const [red, , blue] = await sharp(stored).extract(topEndCorner).raw().toBuffer();

    expect(blue).toBeGreaterThan(red);
  });

  it('is a small square', async () => {
    expect(await sharp(stored).metadata()).toMatchObject({ width: 320, height: 320 });
  });

  it("has none of the original's metadata", async () => {
    expect((await sharp(cameraPhoto).metadata()).exif).toBeDefined();
    expect((await sharp(stored).metadata()).exif).toBeUndefined();
  });
});

describe('an upload', async () => {
  const user = await server.createUser();

  it.each(['png', 'webp', 'gif', 'avif'] as const)('may be a %s', async (format) => {
    const body = await createBlankImage().toFormat(format).toBuffer();

    expect((await user.request('setMyPhoto', { body })).status).toBe(200);
  });

  it('may be exactly 15 MB', async () => {
    const body = Buffer.concat([cameraPhoto], LIMITS.imageBytes);

    expect((await user.request('setMyPhoto', { body })).status).toBe(200);
  });

  it('is refused above 60 megapixels, naming the limit', async () => {
    const body = await createBlankImage(10_000, 6_001).jpeg({ optimiseCoding: false }).toBuffer();

    const { data } = await user.request('setMyPhoto', { body });

    expect(data).toMatchObject({ code: 'image_too_many_pixels', params: { limitMegapixels: 60 } });
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', cameraPhoto.subarray(0, -1_000)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('is refused when it is %s', async (_, body) => {
    const response = await user.request('setMyPhoto', { body });

    expect(response).toMatchObject({ status: 400, data: { code: 'image_unreadable' } });
  });

  it('keeps the current photo when it is refused', async () => {
    const photo = await uploadPhoto(user);

    await user.request('setMyPhoto', { body: Buffer.from('not an image') });

    expect((await user.request('getImage', photo)).status).toBe(200);
  });

  it('deletes the photo that it replaces', async () => {
    const replacedPhoto = await uploadPhoto(user);

    await uploadPhoto(user);

    expect((await user.request('getImage', replacedPhoto)).status).toBe(404);
  });
});

describe('before its body is sent', async () => {
  const user = await server.createUser();

  async function sendHeaders(method: string, path: string, token: string, byteCount: number) {
    const request = createRequest(`${server.origin}/api${path}`, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/octet-stream',
        'content-length': byteCount,
      },
    });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    const [chunk] = await once(response, 'data');
    request.destroy();
    return JSON.parse(chunk);
  }

  it('an upload above 15 MB is refused, naming the limit', async () => {
    const error = await sendHeaders('PUT', '/me/photo', user.token, LIMITS.imageBytes + 1);

    expect(error).toMatchObject({ code: 'image_too_large', params: { limitMegabytes: 15 } });
  });

  it('an upload without a valid token is refused', async () => {
    const error = await sendHeaders('PUT', '/me/photo', 'unknown', LIMITS.imageBytes);

    expect(error.code).toBe('unauthenticated');
  });

  it('a large body for a route that takes no image is refused', async () => {
    const error = await sendHeaders('PATCH', '/me', user.token, LIMITS.jsonBodyBytes + 1);

    expect(error.code).toBe('body_too_large');
  });
});

describe('a photo', async () => {
  const { admin, players } = await createGroup(server, { playerCount: 1 });
  const photo = await uploadPhoto(admin);

  it('is shown to someone who shares a group', async () => {
    expect((await players[0].request('getImage', photo)).status).toBe(200);
  });

  it('is hidden from a stranger, in an answer that is not cached', async () => {
    const stranger = await server.createUser();

    const { status, headers } = await stranger.request('getImage', photo);

    expect([status, headers['cache-control']]).toEqual([404, 'no-store']);
  });

  it('may be cached only by the device that read it', async () => {
    const { headers } = await admin.request('getImage', photo);

    expect(headers['cache-control']).toMatch(/^private, /);
  });
});
