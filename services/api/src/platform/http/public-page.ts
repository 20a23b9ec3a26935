import { applyDecorators, Get, SetMetadata } from '@nestjs/common';

const PUBLIC_PAGE = Symbol('public page');

/** Serves an address outside the API to anyone. Its path must be one of those that `serveWebApp` passes on. */
export function PublicPage(path: string): MethodDecorator {
  return applyDecorators(Get(path), SetMetadata(PUBLIC_PAGE, true));
}

export function isPublicPage(handler: object): boolean {
  return Reflect.getMetadata(PUBLIC_PAGE, handler) === true;
}
