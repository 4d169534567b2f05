import { createAction } from '@reduxjs/toolkit';

/** Returns every slice except `entitlement` to its initial state. */
export const resetUserState = createAction('resetUserState');
