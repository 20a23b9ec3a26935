import { Injectable } from '@nestjs/common';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import type { Route } from '@rung/shared/core';
import { routeOf } from './endpoint';

export function paramNames({ path }: Route): string[] {
  return path.match(/(?<=:)\w+/g) ?? [];
}

@Injectable()
export class RouteCatalog {
  constructor(
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner,
  ) {}

  /** Every route that a controller serves. */
  all(): Route[] {
    return this.discovery.getControllers().flatMap(({ instance }) => {
      const methods = Object.getPrototypeOf(instance) as Record<string, object>;
      return this.scanner
        .getAllMethodNames(methods)
        .flatMap((name) => routeOf(methods[name] as object) ?? []);
    });
  }
}
