import type { terminals as english } from '../en/terminals';

export const terminals: typeof english = {
  errors: {},
};
