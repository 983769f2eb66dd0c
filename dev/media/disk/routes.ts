import { raw, Router } from 'express';

import { HttpError } from '@/dev/hub/http';

import { photos } from './server';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

const isJpeg = (body: unknown) =>
  Buffer.isBuffer(body) && body.subarray(0, JPEG_START.length).equals(JPEG_START);

export const routes = Router();

routes
  .route(photos.route)
  .put((request, response, next) => {
    const { maxBytes } = photos.verify('PUT', request.params.key, request.query.pass);
    raw({ type: 'image/jpeg', limit: maxBytes })(request, response, next);
  })
  .put(async ({ params, body }, response) => {
    if (!isJpeg(body)) throw new HttpError(415, 'Only a JPEG can be stored.');
    await photos.writeOnce(params.key, body);
    response.json({});
  })
  .get(async ({ params, query }, response) => {
    photos.verify('GET', params.key, query.pass);
    if (!(await photos.exists(params.key))) throw new HttpError(404, 'This photo is gone.');
    response.type('jpeg').set('Cache-Control', 'private, max-age=900');
    response.sendFile(photos.pathOf(params.key), { dotfiles: 'allow' });
  });
