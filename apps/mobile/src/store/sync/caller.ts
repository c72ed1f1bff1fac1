/** Whoever was signed in when a sync began. Once they have left, it touches nothing. */
export interface Caller {
  token: string;
  hasLeft(): boolean;
}
