import type { dorm as english } from '../en/dorm';

export const dorm: typeof english = {
  errors: {},
};
