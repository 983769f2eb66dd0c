export const provider = undefined;
