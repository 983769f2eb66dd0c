export const text = {};

export const errors = {};
