import { ExpressAdapter } from '@nestjs/platform-express';
import { API_PREFIX, recordId } from '@rung/shared/core';
import { type Express, type RequestHandler, type RequestParamHandler, Router } from 'express';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;

const ID_PARAMS = /:(id|\w+Id)\b/g;

/** An id matches only a UUID, so `/vacancies/:id` never shadows `/vacancies/mine` and a bad id is a 404. */
const onlyIds: RequestParamHandler = (request, _response, next, value: string, name) => {
  const id = recordId.safeParse(value);
  if (!id.success) return next('route');
  request.params[name] = id.data;
  next();
};

function sectionOf(path: string): string | undefined {
  return path.startsWith(API_PREFIX) ? path.split('/', 4)[3] : undefined;
}

/** Express tries its routes one by one, so those of the API are kept apart by the first word of their path. */
export class SectionedExpress extends ExpressAdapter {
  private readonly sections = new Map<string | undefined, Router>();
  private readonly checkedIds = new Set<string>();

  constructor() {
    super();
    for (const method of METHODS)
      this[method] = (...[path, handler]: unknown[]): unknown =>
        this.sectionFor(String(path))[method](String(path), handler as RequestHandler);
  }

  private sectionFor(path: string): Router {
    if (this.sections.size === 0) {
      this.getInstance<Express>().use((request, response, next) => {
        const section = this.sections.get(sectionOf(request.path));
        return section ? section(request, response, next) : next();
      });
    }
    const section = this.sections.get(sectionOf(path)) ?? Router();
    this.sections.set(sectionOf(path), section);
    for (const [, name = ''] of path.matchAll(ID_PARAMS)) {
      const checked = `${sectionOf(path)} ${name}`;
      if (!this.checkedIds.has(checked)) section.param(name, onlyIds);
      this.checkedIds.add(checked);
    }
    return section;
  }
}
