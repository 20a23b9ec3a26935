import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** What a rate limit counts a visitor by. One IPv6 subscriber can use any address of a /64, so those count as one. */
export function networkOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
