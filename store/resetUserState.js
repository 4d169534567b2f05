import { createAction } from '@reduxjs/toolkit';

/** Resets the `settings`, `onboarding` and `persistence` slices. */
export const resetUserState = createAction('resetUserState');
