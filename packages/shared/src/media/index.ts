import { z } from 'zod';
import { API_PREFIX, instant, queryFlag, route } from '../core';

const MEGABYTE = 1024 * 1024;

export const MEDIA_LIMITS = {
  photoBytes: 30 * MEGABYTE,
  photoPixels: 120_000_000,
  photoLongSide: 2048,
  thumbnailLongSide: 720,
  documentBytes: 10 * MEGABYTE,
  videoBytes: 200 * MEGABYTE,
  videoSeconds: 120,
  bytesPerMember: 10 * 1024 * MEGABYTE,
};

export const MEDIA_TYPES = ['photo', 'video', 'document'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

export const MEDIA_URL_PREFIX = `${API_PREFIX}/media/`;

/** The address of an upload, as `POST /media` gave it. */
export const mediaUrl = z
  .string()
  .regex(
    new RegExp(`^${MEDIA_URL_PREFIX}[\\da-f]{8}(-[\\da-f]{4}){3}-[\\da-f]{12}$`),
    'Upload the file first.',
  );

export function thumbnailUrl(photoUrl: string): string {
  return `${photoUrl}?thumbnail=true`;
}

export const upload = z.object({
  url: z.string(),
  type: z.enum(MEDIA_TYPES),
  width: z.int().nullable(),
  height: z.int().nullable(),
  name: z.string(),
  bytes: z.int(),
});
export type Upload = z.output<typeof upload>;

const sizeQuery = z.object({ thumbnail: queryFlag.default(false) });

export const mediaRoutes = {
  upload: route({
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo, a video, a PDF or a DOCX. It is private until it is attached to something',
    access: 'member',
    upload: { maxBytes: MEDIA_LIMITS.videoBytes },
    response: upload,
    status: 201,
  }),
  download: route({
    method: 'GET',
    path: '/media/:id',
    summary: 'Download a file. A private one needs the token of someone who may read it',
    access: 'anyone',
    query: sizeQuery,
    response: 'file',
  }),
  signLink: route({
    method: 'GET',
    path: '/media-links',
    summary: "A short-lived link to a private file, for a browser's own requests",
    access: 'party',
    query: z.object({ url: mediaUrl }),
    response: z.object({ url: z.string(), expiresAt: instant }),
  }),
  followLink: route({
    method: 'GET',
    path: '/media-links/:token',
    summary: 'Download a file by its signed link',
    access: 'anyone',
    query: sizeQuery,
    response: 'file',
  }),
};
