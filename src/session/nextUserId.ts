/** Owns the local values that wait for whoever is signed in next. They are erased when a session ends. */
export const NEXT_USER_ID = 'nextUser';
