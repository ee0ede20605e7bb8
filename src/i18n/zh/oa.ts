import type { oa as english } from '../en/oa';

export const oa: typeof english = {
  errors: {},
};
