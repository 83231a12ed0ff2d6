/** Removes a listener. Calling it again has no effect. */
export type Unsubscribe = () => void;
