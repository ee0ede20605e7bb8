import type { card as english } from '../en/card';

export const card: typeof english = {
  errors: {},
};
