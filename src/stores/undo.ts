/** Reverts the action that returned it. */
export type Undo = () => Promise<void>;
