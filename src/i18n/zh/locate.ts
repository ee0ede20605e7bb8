import type { locate as english } from '../en/locate';

export const locate: typeof english = {
  errors: {},
};
