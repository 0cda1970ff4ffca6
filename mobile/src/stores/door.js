import { create } from 'zustand';
import { resetAtSignOut } from './session';

/** The email that one door screen hands to the next, outside the address bar. */
export const useDoor = resetAtSignOut(create(() => ({ email: '' })));
