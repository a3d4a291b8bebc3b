/** The most characters in a machine ID, a store number or an account ID. */
export const LONGEST_ID = 64;
