import { toast } from '../feedback';

/** A page cannot open the browser's settings, so it says where they are. */
export function explainDenied(permission: string): Promise<void> {
  toast(
    `This browser has blocked ${permission} for Rung. Allow them in the site's settings, beside the address.`,
    { milliseconds: 8000 },
  );
  return Promise.resolve();
}
